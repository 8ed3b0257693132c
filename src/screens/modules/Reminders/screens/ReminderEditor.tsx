import { useQuery } from "@/hooks";
import type { ScreenProps } from "@/types/routes";
import ReminderForm from "../components/ReminderForm";
import { allCategories } from "../database";

export default function ReminderEditor({ route: { params } }: ScreenProps<"ReminderEditor">) {
	const categories = useQuery(allCategories());
	return categories ? <ReminderForm saved={params.reminder} categories={categories} /> : null;
}
