import { ActionButton, Page, TabFrame } from "@/components";
import { useQuery, useRouter } from "@/hooks";
import { t } from "@/i18n";
import IdleFast from "../components/IdleFast";
import RunningFast from "../components/RunningFast";
import { activeFast } from "../database";
import { useProtocols } from "../useProtocols";

export default function FastingTab() {
	const router = useRouter();
	const fast = useQuery(activeFast());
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
					{fast ? <RunningFast fast={fast} /> : <IdleFast offered={offered} chosen={chosen} />}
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
