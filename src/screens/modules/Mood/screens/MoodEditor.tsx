import { useQuery } from "@/hooks";
import type { ScreenProps } from "@/types/routes";
import MoodForm from "../components/MoodForm";
import { unsavedMoods } from "../database";

export default function MoodEditor({ route: { params } }: ScreenProps<"MoodEditor">) {
	const unsaved = useQuery(unsavedMoods());
	if (!unsaved) return null;
	return <MoodForm {...params} restored={unsaved.find(({ entry }) => entry?.id === params.entry?.id)?.draft} />;
}
