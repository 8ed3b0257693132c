import { TARGET, themedSheet } from "@/theme";
import Icon, { type IconName } from "./Icon";
import Touchable, { type TouchableProps } from "./Touchable";

type Props = TouchableProps & { icon: IconName; label: string; look?: "filled" | "card" | "bare" };

export default function IconButton({ icon, label, look = "card", ...rest }: Props) {
	const sheet = useSheet();
	return (
		<Touchable aria-label={label} style={[sheet.round, sheet[look]]} {...rest}>
			<Icon name={icon} size={look === "filled" ? 28 : 22} tone={look === "filled" ? "onFill" : "accent"} />
		</Touchable>
	);
}

const useSheet = themedSheet((colors) => ({
	round: { width: TARGET, height: TARGET, borderRadius: TARGET / 2, alignItems: "center", justifyContent: "center" },
	filled: { backgroundColor: colors.fill },
	card: { backgroundColor: colors.card },
	bare: {},
}));
