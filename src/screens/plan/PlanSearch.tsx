import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { EmptyNotice, Page, SearchBox, Section, ShowMore } from "@/components";
import type { Results } from "@/hooks";
import { t } from "@/i18n";
import { useEventSearch } from "@/screens/modules/Events";
import { useTaskSearch } from "@/screens/modules/Tasks";
import { SPACE } from "@/theme";
import { isBlank } from "@/utils/readNumber";

function Found({
	title,
	results,
	testID,
}: {
	title: string;
	results: Results<ReactElement> | undefined;
	testID: string;
}) {
	if (!results?.items.length) return null;

	return (
		<Section title={title}>
			{results.items}
			{results.moreCount > 0 && <ShowMore count={results.moreCount} onPress={results.showMore} testID={testID} />}
		</Section>
	);
}

export default function PlanSearch() {
	const [typed, setTyped] = useState("");
	const [tasks, events] = [useTaskSearch(typed), useEventSearch(typed)];
	const hasFoundNothing = [tasks, events].every(
		(results) => results && !isBlank(results.search) && results.items.length === 0,
	);

	return (
		<>
			<View style={sheet.box}>
				<SearchBox autoFocus label={t("plan.searchLabel")} value={typed} onChange={setTyped} testID="plan-search" />
			</View>
			<Page automaticallyAdjustKeyboardInsets keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
				{isBlank(typed) && <EmptyNotice emoji="🔍" title={t("plan.searchEmpty")} hint={t("plan.searchHint")} />}
				{!isBlank(typed) && hasFoundNothing && (
					<EmptyNotice emoji="🔍" title={t("common.nothingFound")} hint={t("plan.nothingFoundHint")} />
				)}
				<Found title={t("tasks.title")} results={tasks} testID="more-tasks" />
				<Found title={t("events.title")} results={events} testID="more-events" />
			</Page>
		</>
	);
}

const sheet = StyleSheet.create({
	box: { paddingHorizontal: SPACE.normal, paddingVertical: SPACE.hair },
});
