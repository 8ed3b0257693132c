import { Fragment, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { AppText, Card, Section, ShowMore } from "@/components";
import { showDayHeading, t } from "@/i18n";
import { MoodLine, tagNamesOf, type MoodTag } from "@/screens/modules/Mood";
import { SPACE } from "@/theme";
import type { Timestamp } from "@/types/time";
import { dayOf } from "@/utils/timestamps";
import { entriesOf, newTagNames } from "../utils/newMoods";
import type { ImportPlan } from "../utils/planImport";

const FIRST_ENTRIES = 3;
const FIRST_TAGS = 30;

type Props = { plan: ImportPlan; tags: MoodTag[]; now: Timestamp };

/** The first entries as the journal will show them, and the tags that they all bring. */
export default function ImportPreview({ plan: { fresh }, tags, now }: Props) {
	const names = useMemo(() => newTagNames(fresh, tags), [fresh, tags]);
	const [tagCount, setTagCount] = useState(FIRST_TAGS);
	const allTags = [...tags, ...names.map((name) => ({ id: `new ${name}`, name }))];
	const entries = entriesOf(fresh.slice(0, FIRST_ENTRIES), allTags, now);

	return (
		<>
			<Section title={t("moodImport.firstEntries")}>
				{entries.map((entry, index) => (
					<Fragment key={entry.id}>
						{entry.date !== entries[index - 1]?.date && (
							<AppText kind="metaLine" tone="muted" style={sheet.day}>
								{showDayHeading(entry.date, "full", dayOf(now))}
							</AppText>
						)}
						<MoodLine entry={entry} tagNames={tagNamesOf(entry.tagIds, allTags)} testID="import-entry" />
					</Fragment>
				))}
			</Section>
			<Section title={t("moodImport.newTags", { count: names.length })}>
				{names.length > 0 && (
					<Card testID="import-tags">
						<AppText kind="secondary">{names.slice(0, tagCount).join(", ")}</AppText>
						{names.length > tagCount && (
							<ShowMore count={names.length - tagCount} onPress={() => setTagCount(tagCount * 5)} testID="more-tags" />
						)}
					</Card>
				)}
			</Section>
		</>
	);
}

const sheet = StyleSheet.create({
	day: { paddingHorizontal: SPACE.hair },
});
