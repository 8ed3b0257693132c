import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Segmented, Stack } from "@/components";
import { usePickedDay } from "@/hooks";
import { t } from "@/i18n";
import type { MoodFilter } from "@/screens/modules/Mood";
import { SPACE } from "@/theme";
import CalendarView from "./CalendarView";
import NotesView from "./NotesView";
import PatternsView from "./PatternsView";

const VIEWS = ["calendar", "notes", "patterns"] as const;

export default function MoodJournal() {
	const [view, setView] = useState<(typeof VIEWS)[number]>("calendar");
	const [day, pickDay] = usePickedDay();
	const [filter, setFilter] = useState<MoodFilter>({ text: "", scores: [], tagId: null });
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
	controls: { paddingHorizontal: SPACE.normal, paddingBottom: SPACE.hair },
});
