import { RADIUS, SPACE, themedSheet } from "@/theme";
import ActionButton from "./ActionButton";
import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";
import Stack from "./Stack";

type Props = { icon: IconName; message: string; action: string; onAction: () => unknown; testID: string };

export default function Banner({ icon, message, action, onAction, testID }: Props) {
	const sheet = useSheet();
	return (
		<Stack gap="hair" style={sheet.banner} testID={testID}>
			<Stack row>
				<Icon name={icon} />
				<AppText kind="secondary" style={sheet.message}>
					{message}
				</AppText>
			</Stack>
			<ActionButton look="bare" label={action} onPress={onAction} testID={`${testID}-action`} />
		</Stack>
	);
}

const useSheet = themedSheet((colors) => ({
	banner: { padding: SPACE.snug, paddingBottom: 0, borderRadius: RADIUS.control, backgroundColor: colors.tint },
	message: { flex: 1 },
}));
