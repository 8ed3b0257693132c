import { Icon, ListRow } from "@/components";
import { attempt, useQuery, useRouter, useToday } from "@/hooks";
import { showMoment, t } from "@/i18n";
import JobRow from "@/screens/backup/JobRow";
import type { JobReport } from "@/screens/backup/jobs";
import { LAST_IMPORT } from "@/screens/modules/Mood";
import { pickMoodFile, takeBack } from "./actions";

/** In Settings. */
export default function ImportRows({ report }: { report: JobReport | undefined }) {
	const router = useRouter();
	const today = useToday();
	const last = useQuery(LAST_IMPORT);

	return (
		<>
			<JobRow
				job="import"
				icon="download-outline"
				hint={t("backup.import.hint")}
				report={report}
				onPress={() => pickMoodFile(() => router.navigate("MoodImport"))}
				testID="import-moods"
			/>
			{last && (
				<ListRow
					title={t("moodImport.takeBack")}
					detail={`${t("mood.entries", { count: last.count })} · ${showMoment(last.at, today)}`}
					leading={<Icon name="arrow-undo-outline" />}
					onPress={() => attempt(() => takeBack(last.id, true))}
					testID="take-back-import"
				/>
			)}
		</>
	);
}
