import { useEffect, useState } from "react";
import { IconButton } from "@/components";
import { useRouter } from "@/hooks";
import { t } from "@/i18n";
import AddSheet from "./AddSheet";

export default function AddButton() {
	const [isOpen, setIsOpen] = useState(false);
	const router = useRouter();
	// A tapped notification opens its editor from outside, and the sheet would cover it.
	useEffect(() => router.addListener("blur", () => setIsOpen(false)), [router]);
	return (
		<>
			<IconButton look="filled" icon="add" label={t("today.add")} onPress={() => setIsOpen(true)} testID="add" />
			{isOpen && <AddSheet onClose={() => setIsOpen(false)} />}
		</>
	);
}
