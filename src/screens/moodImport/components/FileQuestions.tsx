import { useMemo } from "react";
import { AppText, ChipGroup, Section } from "@/components";
import { showDay, t } from "@/i18n";
import type { Answers, FileRow, MoodFile, Scale } from "../types";
import type { DateOrder } from "../utils/cells";
import { orderOf, scalesFor } from "../utils/questions";

type Props = { file: MoodFile; answers: Answers; onChange: (part: Partial<Answers>) => void };

const ORDERS = ["dayFirst", "monthFirst"] as const;

const nameOf = ([worst, best]: Scale): string => `${worst}-${best}`;

/** What the file leaves in doubt as a whole: the order of day and month, and the scale. */
export default function FileQuestions({ file, answers, onChange }: Props) {
	const [order, scales] = useMemo(() => [orderOf(file), scalesFor(file)] as const, [file]);

	function showOrder(choice: DateOrder, { date }: FileRow): string {
		const day = date[choice];
		return day ? showDay(day, "long") : t(`moodImport.${choice}`);
	}

	return (
		<>
			{typeof order !== "string" && (
				<Section title={t("moodImport.whichDate", { date: order.unsettled.dateText })}>
					<ChipGroup
						label={t("form.date")}
						choices={ORDERS.map((value) => ({ value, label: showOrder(value, order.unsettled) }))}
						value={answers.order ?? null}
						onChange={(value) => onChange({ order: value })}
						testID="import-order"
					/>
				</Section>
			)}
			{scales.length > 0 && (
				<Section title={t("moodImport.whichScale")}>
					<ChipGroup
						label={t("moodImport.whichScale")}
						choices={scales.map((scale) => ({
							value: nameOf(scale),
							label: t("moodImport.scale", { worst: scale[0], best: scale[1] }),
						}))}
						value={answers.scale ? nameOf(answers.scale) : null}
						onChange={(name) => onChange({ scale: scales.find((scale) => nameOf(scale) === name) })}
						testID="import-scale"
					/>
					<AppText kind="metaLine" tone="muted">
						{t("moodImport.scaleHint")}
					</AppText>
				</Section>
			)}
		</>
	);
}
