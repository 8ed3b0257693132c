import type { ToastAction } from "@/hooks";
import { RADIUS, SPACE, themedSheet } from "@/theme";
import AppText from "./AppText";
import Stack from "./Stack";
import Touchable from "./Touchable";

type Props = { message: string; actions: ToastAction[]; testID: string };

export default function ToastBar({ message, actions, testID }: Props) {
	const sheet = useSheet();
	return (
		<Stack row wrap gap="none" style={sheet.toast} testID={testID}>
			<AppText kind="secondary" numberOfLines={actions.length > 0 ? 3 : undefined} style={sheet.message}>
				{message}
			</AppText>
			{actions.map((action) => (
				<Touchable key={action.testID} onPress={action.run} style={sheet.action} testID={action.testID}>
					<AppText kind="buttonLabel" style={sheet.inverse}>
						{action.label}
					</AppText>
				</Touchable>
			))}
		</Stack>
	);
}

const useSheet = themedSheet((colors) => ({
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
