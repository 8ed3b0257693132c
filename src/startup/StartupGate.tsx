import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { TapShield, Toasts } from "@/components";
import { useDamage } from "@/database";
import { useUnsavedFormCount } from "@/hooks";
import { useRestoreQuestion } from "@/screens/backup/question";
import RestoreSheet from "@/screens/backup/RestoreSheet";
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

type Stage = "starting" | "opening" | "ready" | { error: unknown };

/** Shows its children once the database is open, and otherwise says why not. */
export default function StartupGate({ children }: { children: ReactNode }) {
	const sheet = useSheet();
	const notifier = chooseNotifier();
	const [stage, setStage] = useState<Stage>("starting");

	// Damage found later waits for an open form, so that what was typed can still be copied out.
	const { damage } = useDamage();
	const isDamageDue = useUnsavedFormCount((count) => damage !== undefined && count === 0);
	if (stage === "ready" && isDamageDue) setStage({ error: damage });

	useEffect(followStorage, []);
	useEffect(followDevice, []);
	useEffect(() => followWipes(notifier), [notifier]);
	useEffect(() => {
		prepareApp(() => setStage("opening")).then(
			() => setStage("ready"),
			(error: unknown) => {
				reportFault(error);
				setStage({ error });
			},
		);
	}, []);

	const { open: question } = useRestoreQuestion();
	const isShowing = stage !== "starting" && stage !== "opening";
	useEffect(() => (isShowing ? hide() : undefined), [isShowing]);
	useEffect(() => (stage === "ready" ? followNotifications(notifier) : undefined), [stage, notifier]);

	return (
		<View style={[sheet.ground, !isShowing && sheet.unseen]}>
			{(stage === "opening" || stage === "ready") && <ErrorBoundary>{children}</ErrorBoundary>}
			{typeof stage === "object" && <FailureScreen error={stage.error} otherwise="unopened" />}
			{question && <RestoreSheet {...question} />}
			{isShowing && <Toasts />}
			<TapShield />
		</View>
	);
}

const useSheet = themedSheet((colors) => ({
	ground: { flex: 1, backgroundColor: colors.ground },
	unseen: { display: "none" },
}));
