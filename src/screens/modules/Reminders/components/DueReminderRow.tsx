import { StyleSheet } from "react-native";
import { AppText, CheckRow, Touchable } from "@/components";
import { commit, newId } from "@/database";
import { attempt, feelTap, offerUndo, useRouter } from "@/hooks";
import { t } from "@/i18n";
import { AreaTheme, SPACE } from "@/theme";
import type { Day } from "@/types/time";
import { stampNow } from "@/utils/timestamps";
import { restoringTick, ticking, tickTable } from "../database";
import type { Reminder, ReminderTick } from "../types";
import { showTick } from "../wording";

type Props = { reminder: Reminder; date: Day; detail: string; tick: ReminderTick | undefined };

export default function DueReminderRow({ reminder: { id, title, isCheckIn }, date, detail, tick }: Props) {
	const router = useRouter();

	async function markDone(): Promise<void> {
		await commit(ticking({ id: newId(), reminderId: id, date, at: stampNow() }));
		feelTap();
	}

	// Ticking it again would not bring back the time that it was done at.
	async function takeBack(done: ReminderTick): Promise<void> {
		await commit(tickTable.remove(done.id));
		offerUndo({ about: id, message: t("reminders.unticked", { title }) }, () => commit(restoringTick(done)));
	}

	const open = (): void =>
		isCheckIn ? router.navigate("MoodEditor", { date }) : router.navigate("ReminderEditor", { id });

	return (
		<AreaTheme area="reached">
			<CheckRow
				title={title}
				isChecked={tick !== undefined}
				onToggle={() => attempt(() => (tick ? takeBack(tick) : markDone()))}
				testID="due-reminder"
				checkboxTestID="due-reminder-checkbox"
			>
				<Touchable onPress={open} style={sheet.body} testID="due-reminder-open">
					<AppText tone={tick ? "muted" : "text"}>{title}</AppText>
					<AppText kind="metaLine" tone={tick ? "accent" : "muted"}>
						{tick ? showTick(tick) : detail}
					</AppText>
				</Touchable>
			</CheckRow>
		</AreaTheme>
	);
}

const sheet = StyleSheet.create({
	body: { flex: 1, gap: SPACE.hair, paddingVertical: 10, paddingRight: SPACE.normal },
});
