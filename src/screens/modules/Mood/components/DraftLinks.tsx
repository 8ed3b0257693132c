import { ActionButton } from "@/components";
import { useQuery, useRouter } from "@/hooks";
import { t } from "@/i18n";
import { dayOf } from "@/utils/timestamps";
import { unsavedMoods } from "../database";

/** The way back to what was being written when the app was closed. */
export default function DraftLinks() {
	const router = useRouter();
	return useQuery(unsavedMoods())?.map(({ draft, entry }) => (
		<ActionButton
			key={draft.id}
			icon="create-outline"
			label={t("mood.resumeDraft")}
			onPress={() => router.navigate("MoodEditor", { date: dayOf(draft.at.original), id: entry?.id })}
			testID="resume-draft"
		/>
	));
}
