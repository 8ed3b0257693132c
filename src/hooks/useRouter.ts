import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { StackRoutes } from "@/types/routes";

/** Navigation, typed by the app's routes. */
export function useRouter(): NativeStackNavigationProp<StackRoutes> {
	return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
