import { Page } from "@/components";
import DeleteAllForm from "./DeleteAllForm";

export default function DeleteAllScreen() {
	return (
		<Page automaticallyAdjustKeyboardInsets keyboardShouldPersistTaps="handled">
			<DeleteAllForm />
		</Page>
	);
}
