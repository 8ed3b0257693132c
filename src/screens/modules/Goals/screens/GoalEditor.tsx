import {
	ActionButton,
	AppText,
	Card,
	EditorFrame,
	Field,
	Stack,
	SwitchField,
	TextField,
	withRecord,
	type EditorProps,
} from "@/components";
import { newId } from "@/database";
import { feelReached, useForm, useToday } from "@/hooks";
import { t } from "@/i18n";
import { useSettings } from "@/settings";
import type { Routes } from "@/types/routes";
import { shiftDay, weekMonday } from "@/utils/days";
import { Problem } from "@/utils/problems";
import { NAME_LIMIT, TITLE_LIMIT } from "@/utils/readText";
import GoalProgress from "../components/GoalProgress";
import WeekStepper from "../components/WeekStepper";
import { goalTable } from "../database";
import type { WeeklyGoal } from "../types";
import { checkGoal, readTarget, type GoalDraft } from "../utils/draft";
import { isReached } from "../utils/progress";
import { showWeek } from "../wording";
import { removeGoal, saveGoal } from "../writes";

function GoalEditor({ date, saved: goal }: EditorProps<Routes["GoalEditor"], WeeklyGoal>) {
	const settings = useSettings();
	const today = useToday();
	const form = useForm<GoalDraft, WeeklyGoal>({
		openedOn: date,
		initial: ({ id, day }) =>
			goal
				? { ...goal, target: String(goal.target), unit: goal.unit ?? "" }
				: {
						id,
						title: "",
						weekStart: weekMonday(day, settings.weekStart),
						target: "",
						progress: 0,
						unit: "",
						everyWeek: true,
						seriesId: null,
						carried: false,
					},
		check: (draft) => checkGoal(draft, goal, newId()),
		async save(checked) {
			await saveGoal(checked, goal);
			if (isReached(checked) && !(goal && isReached(goal))) feelReached();
		},
		placeOf: ({ weekStart }) =>
			weekStart === goal?.weekStart ? undefined : showWeek(weekStart, settings.weekStart, today),
	});
	const { progress, weekStart, unit } = form.draft;
	const target = readTarget(form.draft.target);
	const count = (step: number): void => form.change({ progress: Math.max(progress + step, 0) });

	return (
		<EditorFrame form={form} onDelete={goal && (() => removeGoal(goal))}>
			<TextField {...form.field("title")} label={t("form.title")} limit={TITLE_LIMIT} autoFocus={!goal} />
			<TextField {...form.field("target")} label={t("goals.target")} inputMode="numeric" />
			<TextField {...form.field("unit")} label={t("goals.unit")} limit={NAME_LIMIT} autoCapitalize="none" optional />
			{!goal?.carried && <SwitchField {...form.field("everyWeek")} label={t("goals.everyWeek")} />}
			<Field name="progress" label={t("goals.progress")}>
				<Card>
					{target instanceof Problem ? (
						<AppText kind="buttonLabel" tone="accent">
							{progress}
						</AppText>
					) : (
						<GoalProgress progress={progress} target={target} unit={unit.trim()} />
					)}
					<Stack row>
						<ActionButton repeats grow label="−1" onPress={() => count(-1)} testID="goal-minus" />
						<ActionButton repeats grow label="+1" onPress={() => count(1)} testID="goal-plus" />
					</Stack>
				</Card>
			</Field>
			<Field name="weekStart" label={t("goals.week")}>
				<WeekStepper monday={weekStart} onStep={(days) => form.change({ weekStart: shiftDay(weekStart, days) })} />
			</Field>
		</EditorFrame>
	);
}

export default withRecord(goalTable, GoalEditor);
