import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { reloadFailed, useHasFailedRead } from "@/database";
import { runToastAction, useLastTap, useToasts } from "@/hooks";
import { t } from "@/i18n";
import { SPACE, TAB_BAR, TARGET } from "@/theme";
import { useFootHeight } from "./TabFoot";
import ToastBar from "./ToastBar";
import { useKeyboardHeight } from "./useKeyboardHeight";

/** Older toasts keep their Undo, and come into sight as the newer ones are used. */
const IN_SIGHT = 2;
const SHELF_HEIGHT = 130;

export default function Toasts() {
	const { toasts } = useToasts();
	const hasFailedRead = useHasFailedRead();
	const { height } = useWindowDimensions();
	const resting =
		Math.max(useKeyboardHeight(), useSafeAreaInsets().bottom + TAB_BAR.height + TAB_BAR.rise) +
		useFootHeight() +
		SPACE.hair;
	// Undo must not slide under a finger that is tapping +1 again and again.
	const bottom = useLastTap(({ tap }) =>
		tap?.repeats && height - tap.y < resting + SHELF_HEIGHT ? height - tap.y + TARGET : resting,
	);

	return (
		<View role="status" style={[sheet.shelf, { bottom }]}>
			{hasFailedRead && (
				<ToastBar
					message={t("failure.unread")}
					actions={[{ label: t("failure.retry"), run: reloadFailed, testID: "retry" }]}
					testID="read-failure"
				/>
			)}
			{toasts.slice(-IN_SIGHT).map(({ key, message, actions = [] }) => (
				<ToastBar
					key={key}
					message={message}
					actions={actions.map((action) => ({ ...action, run: () => runToastAction(key, action) }))}
					testID="toast"
				/>
			))}
		</View>
	);
}

const sheet = StyleSheet.create({
	shelf: {
		position: "absolute",
		left: SPACE.normal,
		right: SPACE.normal,
		gap: SPACE.rows,
		pointerEvents: "box-none",
	},
});
