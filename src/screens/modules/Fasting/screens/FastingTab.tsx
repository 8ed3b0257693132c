import { ActionButton, Page, TabFrame } from "@/components";
import { useQuery, useRouter } from "@/hooks";
import { t } from "@/i18n";
import IdleFast from "../components/IdleFast";
import RunningFast from "../components/RunningFast";
import { activeFast, pastFastsPage } from "../database";
import { useJustEnded } from "../useJustEnded";
import { useProtocols } from "../useProtocols";

export default function FastingTab() {
	const router = useRouter();
	const fast = useQuery(activeFast());
	const justEnded = useJustEnded(fast);
	const [last] = useQuery(pastFastsPage(1, 0)) ?? [];
	const { offered, chosen } = useProtocols();
	const history = (
		<ActionButton
			inHeader
			icon="time-outline"
			label={t("common.history")}
			onPress={() => router.navigate("FastHistory")}
			testID="open-history"
		/>
	);
	return (
		<TabFrame title={t("fasting.title")} actions={history}>
			{fast !== undefined && chosen && (
				<Page>
					{fast ? (
						<RunningFast fast={fast} />
					) : (
						<IdleFast offered={offered} chosen={chosen} justEnded={justEnded} last={last} />
					)}
					<ActionButton
						look="bare"
						label={t("fasting.editProtocols")}
						onPress={() => router.navigate("ProtocolEditor", {})}
						testID="open-protocols"
					/>
				</Page>
			)}
		</TabFrame>
	);
}
