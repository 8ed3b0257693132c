import { View, type StyleProp, type ViewStyle } from "react-native";
import { t } from "@/i18n";
import { AreaTheme } from "@/theme";
import Icon from "./Icon";

type Props = { size?: number; style?: StyleProp<ViewStyle> };

/** The green tick beside a goal that is met. */
export default function ReachedMark({ size = 18, style }: Props) {
	return (
		<View accessible role="img" aria-label={t("entries.reached")} style={style} testID="reached">
			<AreaTheme area="reached">
				<Icon name="checkmark-circle" size={size} />
			</AreaTheme>
		</View>
	);
}
