import { useState } from "react";
import { AppText, Card, Emoji, Section, ShowMore, Stack } from "@/components";
import { t } from "@/i18n";
import { SPACE } from "@/theme";
import type { Habit } from "../utils/habits";
import type { Comparison } from "../utils/patterns";
import { findingOf, HABIT_EMOJI, habitWords } from "../wording";

const FIRST_TAGS = 12;

type LineProps = { kind: Habit["kind"]; title: string; detail: string };

function Line({ kind, title, detail }: LineProps) {
	return (
		<Stack row gap="snug" accessible testID={`unclear-${kind}`}>
			<Emoji symbol={HABIT_EMOJI[kind]} size={20} />
			<Stack fill gap="none">
				<AppText kind="secondary">{title}</AppText>
				<AppText kind="metaLine" tone="muted">
					{detail}
				</AppText>
			</Stack>
		</Stack>
	);
}

const isUnusedTag = ({ habit, withIt }: Comparison): boolean => habit.kind === "tag" && withIt.count === 0;

/** What is missing for each comparison that shows no link. Tags that were never used share a line. */
export default function UnclearList({ comparisons }: { comparisons: Comparison[] }) {
	const [showsAll, setShowsAll] = useState(false);

	const tags = comparisons.filter(({ habit }) => habit.kind === "tag").sort((a, b) => b.withIt.count - a.withIt.count);
	const folded = new Set(showsAll ? [] : tags.slice(FIRST_TAGS));
	const shown = comparisons.filter((comparison) => !folded.has(comparison));
	const unused = shown.filter(isUnusedTag).map(({ habit }) => habit.tag);

	return (
		<Section title={t("patterns.unclear")}>
			{comparisons.length > 0 && (
				<Card style={{ gap: SPACE.snug }}>
					{shown
						.filter((comparison) => !isUnusedTag(comparison))
						.map((comparison) => (
							<Line
								key={comparison.habit.id}
								kind={comparison.habit.kind}
								title={habitWords(comparison.habit, "name")}
								detail={findingOf(comparison)}
							/>
						))}
					{unused.length > 0 && <Line kind="tag" title={t("patterns.unusedTags")} detail={unused.join(", ")} />}
					{folded.size > 0 && <ShowMore count={folded.size} onPress={() => setShowsAll(true)} testID="more-tags" />}
				</Card>
			)}
		</Section>
	);
}
