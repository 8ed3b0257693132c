import { View } from "react-native";
import { AlertMark, AppText, Stack, Touchable } from "@/components";
import { useRouter, useToday } from "@/hooks";
import { showDuration, showRepeat, t } from "@/i18n";
import { RADIUS, SPACE, themedSheet } from "@/theme";
import type { Day } from "@/types/time";
import type { Occurrence } from "../types";
import type { Standing } from "../utils/standing";
import { showSpan } from "../wording";
import AlertWarning from "./AlertWarning";

function showStanding(standing: Standing | undefined): string | undefined {
	if (standing?.is === "next") return t("events.startsIn", { time: showDuration(standing.minutes) });
	return standing?.is === "on" ? t("events.now") : undefined;
}

type Props = { occurrence: Occurrence; listedOn: Day; standing?: Standing };

export default function EventRow({ occurrence, listedOn, standing }: Props) {
	const sheet = useSheet();
	const router = useRouter();
	const today = useToday();
	const { event, day } = occurrence;
	const isOver = standing?.is === "over";
	const cue = showStanding(standing);
	const repeat = event.repeat === "none" ? "" : ` · ${showRepeat(event.repeat)}`;
	return (
		<Touchable
			onPress={() => router.navigate("EventEditor", { id: event.id, date: day })}
			accessibilityHint={isOver ? t("events.over") : undefined}
			style={[sheet.row, cue !== undefined && sheet.cued]}
			testID="event-row"
		>
			<View style={[sheet.stripe, isOver && sheet.faded]} />
			<Stack fill gap="hair">
				<AppText kind={cue ? "cardHeading" : "body"} tone={isOver ? "muted" : "text"}>
					{event.title}
				</AppText>
				<View style={sheet.details}>
					<AppText kind="metaLine" tone="muted" style={sheet.span}>
						{showSpan(occurrence, listedOn, today) + repeat}
					</AppText>
					{cue !== undefined && (
						<AppText kind="buttonLabel" tone="accent" testID="event-cue">
							{cue}
						</AppText>
					)}
				</View>
				{event.alert !== null && <AlertWarning occurrence={occurrence} />}
			</Stack>
			{event.alert !== null && !isOver && <AlertMark testID="event-alert" />}
		</Touchable>
	);
}

const useSheet = themedSheet((colors) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.snug,
		paddingLeft: SPACE.snug,
		paddingRight: SPACE.normal,
		paddingVertical: SPACE.tight,
		borderWidth: 2,
		borderColor: colors.card,
		borderRadius: RADIUS.control,
		backgroundColor: colors.card,
	},
	cued: { borderColor: colors.bright },
	stripe: { alignSelf: "stretch", width: 4, borderRadius: 2, backgroundColor: colors.bright },
	faded: { backgroundColor: colors.hairline },
	details: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACE.tight },
	span: { flexGrow: 1, flexShrink: 1 },
}));
