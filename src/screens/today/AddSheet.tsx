import BottomSheet, {
	BottomSheetBackdrop,
	BottomSheetScrollView,
	type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import { useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText, Emoji, IconButton, ListRow, Stack } from "@/components";
import { useRouter, useToday } from "@/hooks";
import { t } from "@/i18n";
import { EDITORS, trackedMetrics } from "@/screens/daily/metrics";
import { FACES } from "@/screens/modules/Mood";
import { useSettings } from "@/settings";
import { GOAL_EMOJI, METRIC_EMOJI, RADIUS, SPACE, themedSheet } from "@/theme";

// The library's backdrop, handle and background carry English labels. VoiceOver has the Close button in their place.
function Backdrop(props: BottomSheetBackdropProps) {
	return (
		<BottomSheetBackdrop
			{...props}
			appearsOnIndex={0}
			disappearsOnIndex={-1}
			accessible={false}
			accessibilityRole={null}
			accessibilityLabel={null}
		/>
	);
}

/** The "+" chooser. It is mounted only while it is open. */
export default function AddSheet({ onClose }: { onClose: () => void }) {
	const sheet = useSheet();
	const router = useRouter();
	const date = useToday();
	const settings = useSettings();
	const insets = useSafeAreaInsets();
	const { height } = useWindowDimensions();
	const [isHealth, setIsHealth] = useState(false);

	const leaveTo = (open: () => void) => () => {
		onClose();
		open();
	};
	const kinds = [
		{
			id: "task",
			emoji: METRIC_EMOJI.tasks,
			title: t("tasks.one"),
			run: leaveTo(() => router.navigate("TaskEditor", { dueDate: date })),
		},
		{ id: "event", emoji: "🗓️", title: t("events.one"), run: leaveTo(() => router.navigate("EventEditor", { date })) },
		{
			id: "goal",
			emoji: GOAL_EMOJI,
			title: t("goals.one"),
			run: leaveTo(() => router.navigate("GoalEditor", { date })),
		},
		{
			id: "reminder",
			emoji: "🔔",
			title: t("reminders.one"),
			run: leaveTo(() => router.navigate("ReminderEditor", {})),
		},
		{ id: "health", emoji: "❤️", title: t("today.healthEntry"), run: () => setIsHealth(true) },
	];
	const metrics = trackedMetrics(settings).map((metric) => ({
		id: metric,
		emoji: metric === "mood" ? FACES[4] : METRIC_EMOJI[metric],
		title: t(`${metric}.title`),
		run: leaveTo(() => router.navigate(EDITORS[metric], { date })),
	}));

	return (
		<Portal>
			<GestureHandlerRootView
				accessibilityViewIsModal
				role="dialog"
				aria-label={t("today.add")}
				onAccessibilityEscape={onClose}
				style={StyleSheet.absoluteFill}
			>
				<BottomSheet
					accessible={false}
					accessibilityRole={null}
					accessibilityLabel={null}
					enablePanDownToClose
					maxDynamicContentSize={height - insets.top}
					onClose={onClose}
					backdropComponent={Backdrop}
					backgroundComponent={null}
					handleComponent={null}
					style={sheet.sheet}
				>
					<BottomSheetScrollView>
						<Stack gap="rows" style={[sheet.contents, { paddingBottom: insets.bottom + SPACE.normal }]}>
							<Stack row>
								<AppText role="heading" kind="sheetTitle" style={sheet.title}>
									{t(isHealth ? "today.healthEntry" : "today.add")}
								</AppText>
								<IconButton icon="close" label={t("common.close")} onPress={onClose} testID="close-add" />
							</Stack>
							{(isHealth ? metrics : kinds).map(({ id, emoji, title, run }) => (
								<ListRow key={id} title={title} leading={<Emoji symbol={emoji} />} onPress={run} testID={`add-${id}`} />
							))}
						</Stack>
					</BottomSheetScrollView>
				</BottomSheet>
			</GestureHandlerRootView>
		</Portal>
	);
}

const useSheet = themedSheet((colors) => ({
	sheet: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card, backgroundColor: colors.ground },
	contents: { padding: SPACE.normal },
	title: { flex: 1 },
}));
