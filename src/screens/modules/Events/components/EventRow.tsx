import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AlertMark, AppText, IconRow, RowWords } from "@/components";
import { useRouter, useToday } from "@/hooks";
import { showDuration, showNearDay, showRepeat, t } from "@/i18n";
import { SPACE, useLargeText } from "@/theme";
import type { Day } from "@/types/time";
import { dayOf } from "@/utils/timestamps";
import type { Occurrence } from "../types";
import type { Standing } from "../utils/standing";
import { showSpan } from "../wording";
import AlertWarning from "./AlertWarning";

function showStanding(standing: Standing | undefined): string | undefined {
	if (standing?.is === "next") return t("events.startsIn", { time: showDuration(standing.minutes) });
	return standing?.is === "on" ? t("events.now") : undefined;
}

type Props = {
	occurrence: Occurrence;
	/** The day whose heading it stands under. Without one, the row names its own. */
	listedOn?: Day;
	/** Given on Today, where the row is brief. */
	standing?: Standing;
	children?: ReactNode;
};

export default function EventRow({ occurrence, listedOn, standing, children }: Props) {
	const router = useRouter();
	const today = useToday();
	const { event, day, start } = occurrence;
	const isOver = standing?.is === "over";
	const cue = showStanding(standing);
	const details = [
		!listedOn && showNearDay(dayOf(start), today),
		showSpan(occurrence, listedOn ?? dayOf(start), today),
		!standing && event.repeat !== "none" && showRepeat(event.repeat),
	];

	const isStacked = useLargeText();
	const cueText = cue !== undefined && (
		<AppText kind="buttonLabel" tone="accent" style={!isStacked && sheet.cue} testID="event-cue">
			{cue}
		</AppText>
	);
	const trailing = (
		<>
			{event.alert !== null && !isOver && <AlertMark testID="event-alert" />}
			{!isStacked && cueText}
		</>
	);

	return (
		<IconRow
			icon="calendar-outline"
			isMuted={isOver}
			trailing={trailing}
			onPress={() => router.navigate("EventEditor", { id: event.id, date: day })}
			accessibilityHint={isOver ? t("events.over") : undefined}
			style={!standing && sheet.roomy}
			testID="event-row"
		>
			<RowWords
				title={event.title}
				detail={details.filter(Boolean).join(" · ")}
				isMuted={isOver}
				isBrief={standing !== undefined && cue === undefined}
			/>
			{isStacked && cueText}
			{event.alert !== null && <AlertWarning occurrence={occurrence} />}
			{children}
		</IconRow>
	);
}

const sheet = StyleSheet.create({
	roomy: { paddingVertical: SPACE.hair },
	cue: { maxWidth: "35%", marginLeft: SPACE.hair, textAlign: "right" },
});
