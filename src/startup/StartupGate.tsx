import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { themedSheet } from "@/theme";
import { chooseNotifier } from "./chooseNotifier";
import ErrorBoundary from "./ErrorBoundary";
import FailureScreen from "./FailureScreen";
import { followDevice } from "./followDevice";
import { prepareApp } from "./prepareApp";

// The launch screen stays until there is something to show.
void preventAutoHideAsync();

type Stage = "preparing" | "ready" | { error: unknown };

/** Shows its children once the database is open, and otherwise says why not. */
export default function StartupGate({ children }: { children: ReactNode }) {
	const sheet = useSheet();
	const [stage, setStage] = useState<Stage>("preparing");

	useEffect(() => {
		if (stage === "preparing") {
			prepareApp().then(
				() => setStage("ready"),
				(error: unknown) => setStage({ error }),
			);
			return;
		}
		hide();
		return stage === "ready" ? followDevice(chooseNotifier()) : undefined;
	}, [stage]);

	const retry = (): void => setStage("preparing");
	return (
		<View style={sheet.ground}>
			{stage === "ready" && <ErrorBoundary onRetry={retry}>{children}</ErrorBoundary>}
			{typeof stage === "object" && <FailureScreen error={stage.error} otherwise="unopened" onRetry={retry} />}
		</View>
	);
}

const useSheet = themedSheet((colors) => ({
	ground: { flex: 1, backgroundColor: colors.ground },
}));
