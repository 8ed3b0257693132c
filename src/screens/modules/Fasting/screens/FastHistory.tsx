import { StyleSheet } from "react-native";
import { ActionButton, EmptyNotice, PagedList, Stack } from "@/components";
import { useLoaded, usePages, useRouter, useToday } from "@/hooks";
import { showMoment, t } from "@/i18n";
import { FAST_EMOJI, SPACE } from "@/theme";
import { shiftDay } from "@/utils/days";
import FastRow from "../components/FastRow";
import RecentStats from "../components/RecentStats";
import { fastsBetween, pastFastsPage } from "../database";

const FASTS_A_PAGE = 30;
const RECENT_DAYS = 30;

export default function FastHistory() {
	const router = useRouter();
	const pages = usePages(pastFastsPage, FASTS_A_PAGE);
	const [today, recent] = useLoaded(useToday(), (last) => fastsBetween(shiftDay(last, 1 - RECENT_DAYS), last));

	const header = (
		<Stack gap="snug" style={sheet.header}>
			<RecentStats fasts={Object.values(recent?.fasts ?? {}).flatMap((ofDay) => ofDay ?? [])} />
			<ActionButton
				icon="add"
				label={t("fasting.addPast")}
				onPress={() => router.navigate("FastEditor", {})}
				testID="add-fast"
			/>
		</Stack>
	);
	return (
		<PagedList
			{...pages}
			header={header}
			draw={(fast) => <FastRow fast={fast} title={showMoment(fast.start, today)} testID="fast-row" />}
			empty={<EmptyNotice emoji={FAST_EMOJI} title={t("fasting.historyEmpty")} hint={t("fasting.historyEmptyHint")} />}
		/>
	);
}

const sheet = StyleSheet.create({
	header: { paddingBottom: SPACE.snug },
});
