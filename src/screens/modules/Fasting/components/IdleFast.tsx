import { ActionButton, ChipGroup, SectionTitle } from "@/components";
import { commit, newId } from "@/database";
import { attempt } from "@/hooks";
import { t } from "@/i18n";
import { remember } from "@/settings";
import { stampNow } from "@/utils/timestamps";
import { fastTable } from "../database";
import type { FastProtocol } from "../types";
import TimerRing from "./TimerRing";

function startFast({ id: protocolId, name, fastHours }: FastProtocol): Promise<void> {
	return commit(
		fastTable.put({
			id: newId(),
			protocolId,
			protocolName: name,
			targetHours: fastHours,
			start: stampNow(),
			end: null,
			status: "active",
		}),
	);
}

type Props = { offered: FastProtocol[]; chosen: FastProtocol };

export default function IdleFast({ offered, chosen }: Props) {
	return (
		<>
			<TimerRing elapsed={0} percent={0} targetHours={chosen.fastHours} />
			<ActionButton
				look="filled"
				label={t("fasting.start")}
				onPress={() => attempt(() => startFast(chosen))}
				testID="fast-toggle"
			/>
			<SectionTitle title={t("fasting.protocol")} />
			<ChipGroup
				label={t("fasting.protocol")}
				choices={offered.map(({ id, name }) => ({ value: id, label: name }))}
				value={chosen.id}
				onChange={(id) => remember("protocolId", id)}
				testID="protocol"
			/>
		</>
	);
}
