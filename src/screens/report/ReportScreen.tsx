import { useState } from "react";
import { ActionButton, AppText, ChoiceField, Page, PickerField, SwitchField } from "@/components";
import { useToday } from "@/hooks";
import { t } from "@/i18n";
import JobOutcome from "@/screens/backup/JobOutcome";
import JobProgress from "@/screens/backup/JobProgress";
import { useJobReport } from "@/screens/backup/useJobReport";
import { shiftDay } from "@/utils/days";
import type { Problems } from "@/utils/problems";
import { stampNow } from "@/utils/timestamps";
import { saveReport } from "./saveReport";
import { checkRange, LENGTHS, type RangeDraft } from "./utils/range";

export default function ReportScreen() {
	const today = useToday();
	const report = useJobReport();
	const [draft, setDraft] = useState<RangeDraft>({ range: "30", from: shiftDay(today, -29), to: today });
	const [withNotes, setWithNotes] = useState(false);
	const [problems, setProblems] = useState<Problems>({});

	function change(part: Partial<RangeDraft>): void {
		setDraft({ ...draft, ...part });
		setProblems({});
	}

	async function save(): Promise<void> {
		const checked = checkRange(draft, stampNow());
		// The next report may be for someone else, so the notes must be asked for again.
		if ("value" in checked) await saveReport(checked.value, withNotes, () => setWithNotes(false));
		else setProblems(checked.problems);
	}

	const choices = [
		...LENGTHS.map((value) => ({ value, label: t("report.lastDays", { days: value }) })),
		{ value: "custom" as const, label: t("report.custom") },
	];

	return (
		<Page>
			<AppText kind="secondary" tone="muted">
				{t("report.hint")}
			</AppText>
			<ChoiceField
				name="range"
				label={t("trends.period")}
				choices={choices}
				value={draft.range}
				onChange={(range) => change({ range })}
			/>
			{draft.range === "custom" &&
				(["from", "to"] as const).map((name) => (
					<PickerField
						key={name}
						name={name}
						mode="date"
						label={t(`report.${name}`)}
						value={draft[name]}
						onChange={(day) => change({ [name]: day })}
						problem={problems[name]}
					/>
				))}
			<SwitchField
				name="withNotes"
				label={t("report.withNotes")}
				detail={t("report.withNotesHint")}
				value={withNotes}
				onChange={setWithNotes}
			/>
			<ActionButton look="filled" label={t("backup.report.title")} onPress={save} testID="save-report" />
			<JobProgress job="report" />
			<JobOutcome job="report" report={report} />
		</Page>
	);
}
