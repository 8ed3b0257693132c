import Ionicons from "@expo/vector-icons/Ionicons";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { Touchable } from "@/components";
import { useRouter } from "@/hooks";
import { t } from "@/i18n";

// The navigator's own control in a browser is small and has an English label.
function BackButton({ color }: { color: string | undefined }) {
	const router = useRouter();
	return (
		<Touchable aria-label={t("common.back")} onPress={() => router.goBack()} style={{ padding: 8 }} testID="back">
			<Ionicons aria-hidden name="chevron-back" size={28} color={color} />
		</Touchable>
	);
}

export const BACK_CONTROL: NativeStackNavigationOptions = {
	headerLeft: ({ tintColor }) => <BackButton color={tintColor} />,
};
