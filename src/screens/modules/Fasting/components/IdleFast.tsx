import { ActionButton, ChipGroup, Section } from "@/components";
import { attempt } from "@/hooks";
import { t } from "@/i18n";
import type { Fast, FastProtocol } from "../types";
import { protocolChoices } from "../useProtocols";
import { chooseProtocol, startFast } from "../writes";
import EatingWindow from "./EatingWindow";
import FastResult from "./FastResult";
import LastFast from "./LastFast";
import TimerRing from "./TimerRing";

type Props = { offered: FastProtocol[]; chosen: FastProtocol; justEnded?: Fast; last?: Fast };

export default function IdleFast({ offered, chosen, justEnded, last }: Props) {
	return (
		<>
			{justEnded ? (
				<FastResult fast={justEnded} />
			) : (
				<TimerRing elapsed={0} percent={0} targetHours={chosen.fastHours} />
			)}
			{last && <EatingWindow fast={last} />}
			<ActionButton
				look="filled"
				label={t("fasting.start")}
				onPress={() => attempt(() => startFast(chosen))}
				testID="fast-toggle"
			/>
			<Section title={t("fasting.protocol")}>
				<ChipGroup
					label={t("fasting.protocol")}
					choices={protocolChoices(offered)}
					value={chosen.id}
					onChange={(id) => attempt(() => chooseProtocol(id))}
					testID="protocol"
				/>
			</Section>
			{last && !justEnded && <LastFast fast={last} />}
		</>
	);
}
