import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { TapShield, Toasts } from "@/components";
import { useDamage } from "@/database";
import { useUnsavedFormCount } from "@/hooks";
import { themedSheet } from "@/theme";
import { inBackground, reportFault } from "@/utils/faults";
import { chooseNotifier } from "./chooseNotifier";
import ErrorBoundary from "./ErrorBoundary";
import FailureScreen from "./FailureScreen";
import { followDevice } from "./followDevice";
import { followNotifications, followWipes } from "./followNotifications";
import { followStorage } from "./followStorage";
import { prepareApp } from "./prepareApp";

// The launch screen stays until there is something to show.
inBackground(preventAutoHideAsync());

type Stage = "preparing" | "ready" | { error: unknown };

/** Shows its children once the database is open, and otherwise says why not. */
export default function StartupGate({ children }: { children: ReactNode }) {
	const sheet = useSheet();
	const notifier = chooseNotifier();
	const [stage, setStage] = useState<Stage>("preparing");

	// Damage found later waits for an open form, so that what was typed can still be copied out.
	const { damage } = useDamage();
	const hasUnsavedForm = useUnsavedFormCount((count) => count > 0);
	if (stage === "ready" && damage !== undefined && !hasUnsavedForm) setStage({ error: damage });

	useEffect(followStorage, []);
	useEffect(followDevice, []);
	useEffect(() => followWipes(notifier), [notifier]);
	useEffect(() => {
		if (stage === "preparing") {
			prepareApp().then(
				() => setStage("ready"),
				(error: unknown) => {
					reportFault(error);
					setStage({ error });
				},
			);
			return;
		}
		hide();
		return stage === "ready" ? followNotifications(notifier) : undefined;
	}, [stage, notifier]);

	return (
		<View style={sheet.ground}>
			{stage === "ready" && <ErrorBoundary>{children}</ErrorBoundary>}
			{typeof stage === "object" && <FailureScreen error={stage.error} otherwise="unopened" />}
			{stage !== "preparing" && <Toasts />}
			<TapShield />
		</View>
	);
}

const useSheet = themedSheet((colors) => ({
	ground: { flex: 1, backgroundColor: colors.ground },
}));
