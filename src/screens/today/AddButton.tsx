import { useState } from "react";
import { IconButton } from "@/components";
import { t } from "@/i18n";
import AddSheet from "./AddSheet";

export default function AddButton() {
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<IconButton look="filled" icon="add" label={t("today.add")} onPress={() => setIsOpen(true)} testID="add" />
			{isOpen && <AddSheet onClose={() => setIsOpen(false)} />}
		</>
	);
}
