import { View } from "react-native";
import { AppText, Icon, Touchable } from "@/components";
import { commit, newId } from "@/database";
import { attempt, feelTap, offerUndo, useRouter } from "@/hooks";
import { t } from "@/i18n";
import { AreaTheme, RADIUS, SPACE, themedSheet } from "@/theme";
import type { Day } from "@/types/time";
import { stampNow } from "@/utils/timestamps";
import { restoringTick, ticking, tickTable } from "../database";
import type { Reminder, ReminderTick } from "../types";
import { showTick } from "../wording";

type Props = { reminder: Reminder; date: Day; detail: string; tick: ReminderTick | undefined };

export default function DueReminderRow({ reminder: { id, title }, date, detail, tick }: Props) {
	const sheet = useSheet();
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

	return (
		<View style={sheet.row} testID="due-reminder">
			<Touchable
				role="checkbox"
				aria-checked={tick !== undefined}
				aria-label={title}
				onPress={() => attempt(() => (tick ? takeBack(tick) : markDone()))}
				style={sheet.checkbox}
				testID="due-reminder-checkbox"
			>
				<AreaTheme area="reached">
					<Icon name={tick ? "checkmark-circle" : "ellipse-outline"} size={28} tone={tick ? "accent" : "muted"} />
				</AreaTheme>
			</Touchable>
			<Touchable
				onPress={() => router.navigate("ReminderEditor", { id })}
				style={sheet.body}
				testID="due-reminder-open"
			>
				<AppText tone={tick ? "muted" : "text"}>{title}</AppText>
				<AreaTheme area="reached">
					<AppText kind="metaLine" tone={tick ? "accent" : "muted"}>
						{tick ? showTick(tick) : detail}
					</AppText>
				</AreaTheme>
			</Touchable>
		</View>
	);
}

const useSheet = themedSheet((colors) => ({
	row: { flexDirection: "row", borderRadius: RADIUS.control, backgroundColor: colors.card },
	checkbox: { width: 52, alignItems: "center", justifyContent: "center" },
	body: { flex: 1, gap: SPACE.hair, paddingVertical: 10, paddingRight: SPACE.normal },
}));
