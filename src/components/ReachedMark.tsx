import { View } from "react-native";
import { t } from "@/i18n";
import { AreaTheme } from "@/theme";
import Icon from "./Icon";

/** The green tick beside a goal that is met. */
export default function ReachedMark({ size = 18 }: { size?: number }) {
	return (
		<View accessible role="img" aria-label={t("entries.reached")} testID="reached">
			<AreaTheme area="reached">
				<Icon name="checkmark-circle" size={size} />
			</AreaTheme>
		</View>
	);
}
