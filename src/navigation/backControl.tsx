import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";

export const BACK_CONTROL: NativeStackNavigationOptions = {
	headerBackButtonDisplayMode: "minimal",
	// Its long-press menu would skip the question about unsaved changes.
	headerBackButtonMenuEnabled: false,
};
