import { AppText, ChoiceField, MomentField } from "@/components";
import type { FieldProps } from "@/hooks";
import { showDuration, t } from "@/i18n";
import type { Moment } from "@/utils/readMoment";
import type { Fast } from "../types";
import { minutesIn, type FastDraft } from "../utils/draft";

type Props = {
	field: ((name: "protocolId") => FieldProps<string>) & ((name: "start" | "end") => Omit<FieldProps<Moment>, "value">);
	fast: Fast;
	times: FastDraft;
	protocols: { value: string; label: string }[];
};

export default function FastFields({ field, fast, times, protocols }: Props) {
	const minutes = minutesIn(times, fast);

	return (
		<>
			<ChoiceField {...field("protocolId")} label={t("fasting.protocol")} choices={protocols} />
			<MomentField {...field("start")} value={times.start} label={t("form.start")} />
			{times.end && <MomentField {...field("end")} value={times.end} label={t("form.end")} />}
			{minutes !== undefined && (
				<AppText kind="cardHeading" testID="fast-length">
					{t("fasting.length", { time: showDuration(minutes) })}
				</AppText>
			)}
		</>
	);
}
