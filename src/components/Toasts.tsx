import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { dismissToast, useToasts } from "@/hooks";
import { RADIUS, SPACE, TAB_BAR, themedSheet } from "@/theme";
import AppText from "./AppText";
import Stack from "./Stack";
import Touchable from "./Touchable";

export default function Toasts() {
	const sheet = useSheet();
	const { toasts } = useToasts();
	const bottom = useSafeAreaInsets().bottom + TAB_BAR.height + TAB_BAR.rise + SPACE.hair;
	return (
		<View aria-live="polite" style={[sheet.shelf, { bottom }]}>
			{toasts.map((toast) => (
				<Stack key={toast.key} row wrap gap="none" style={sheet.toast} testID="toast">
					<AppText kind="small" style={sheet.message}>
						{toast.message}
					</AppText>
					{toast.actions?.map(({ label, run, testID }) => (
						<Touchable key={testID} onPress={() => dismissToast(toast) && run()} style={sheet.action} testID={testID}>
							<AppText kind="control" style={sheet.inverse}>
								{label}
							</AppText>
						</Touchable>
					))}
				</Stack>
			))}
		</View>
	);
}

const useSheet = themedSheet((colors) => ({
	shelf: { position: "absolute", left: SPACE.normal, right: SPACE.normal, gap: SPACE.rows, pointerEvents: "box-none" },
	toast: {
		justifyContent: "flex-end",
		paddingHorizontal: SPACE.tight,
		borderRadius: RADIUS.control,
		backgroundColor: colors.text,
	},
	message: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.tight, paddingVertical: 14, color: colors.ground },
	action: { justifyContent: "center", paddingHorizontal: SPACE.tight },
	inverse: { color: colors.ground, textDecorationLine: "underline" },
}));
