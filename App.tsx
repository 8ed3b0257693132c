import { StatusBar } from "expo-status-bar";
import { SafeAreaProvider, initialWindowMetrics } from "react-native-safe-area-context";
import { useLaunchCount } from "@/hooks";
import AppStack from "@/navigation/AppStack";
import StartupGate from "@/startup/StartupGate";
import { SystemTheme } from "@/theme";

export default function App() {
	return (
		<SafeAreaProvider initialMetrics={initialWindowMetrics}>
			<SystemTheme>
				<StatusBar style="auto" />
				<StartupGate key={useLaunchCount()}>
					<AppStack />
				</StartupGate>
			</SystemTheme>
		</SafeAreaProvider>
	);
}
