import { useLayoutEffect, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ActionButton, HeaderButton, Segmented, Stack } from "@/components";
import { usePickedDay, useQuery, useRouter } from "@/hooks";
import { t } from "@/i18n";
import { HAS_MOODS, type MoodFilter } from "@/screens/modules/Mood";
import { pickMoodFile } from "@/screens/moodImport/actions";
import { SPACE, useTextScale } from "@/theme";
import CalendarView from "./CalendarView";
import NotesView from "./NotesView";
import PatternsView from "./PatternsView";

const VIEWS = ["calendar", "notes", "patterns"] as const;

export default function MoodJournal() {
	const [view, setView] = useState<(typeof VIEWS)[number]>("calendar");
	const [day, pickDay] = usePickedDay();
	const [filter, setFilter] = useState<MoodFilter>({ text: "", scores: [], tagId: null });
	const router = useRouter();
	const hasMoods = useQuery(HAS_MOODS);

	const isCramped = useWindowDimensions().width / useTextScale() < 350;
	const label = t(isCramped ? "report.openBriefly" : "report.open");

	useLayoutEffect(() => {
		router.setOptions({
			headerRight: ({ tintColor }) => (
				<HeaderButton label={label} color={tintColor} onPress={() => router.navigate("Report")} testID="open-report" />
			),
		});
	}, [router, label]);

	return (
		<Stack fill gap="none">
			<View style={sheet.controls}>
				<Segmented
					label={t("mood.history")}
					choices={VIEWS.map((value) => ({ value, label: t(`journal.view.${value}`) }))}
					value={view}
					onChange={setView}
					testID="mood-view"
				/>
				{hasMoods === false && (
					<ActionButton
						icon="download-outline"
						label={t("moodImport.offer")}
						onPress={() => pickMoodFile(() => router.navigate("MoodImport"))}
						testID="import-moods"
					/>
				)}
			</View>
			{view === "calendar" && <CalendarView day={day} onPick={pickDay} />}
			{view === "notes" && (
				<NotesView filter={filter} onChange={(part) => setFilter((before) => ({ ...before, ...part }))} />
			)}
			{view === "patterns" && <PatternsView />}
		</Stack>
	);
}

const sheet = StyleSheet.create({
	controls: { gap: SPACE.tight, paddingHorizontal: SPACE.normal, paddingBottom: SPACE.hair },
});
