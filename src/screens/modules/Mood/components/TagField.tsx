import { useEffect, useRef, useState } from "react";
import { ActionButton, Chip, Field, ShowMore, Stack } from "@/components";
import { newId } from "@/database";
import { useQueries, useRouter, type FieldProps } from "@/hooks";
import { t } from "@/i18n";
import { toggled } from "@/utils/toggled";
import { USUAL_TAG_IDS } from "../database";
import { useMoodTags } from "../tags";
import { SHORT_LIST, shortListOf } from "../utils/tags";

export default function TagField({ name, value, onChange }: FieldProps<string[]>) {
	const tags = useMoodTags() ?? [];
	const router = useRouter();
	const [showsAll, setShowsAll] = useState(false);
	const [usualIds] = useQueries(tags.length > SHORT_LIST ? [USUAL_TAG_IDS] : []);

	// One that has been on stays in sight, so that no chip goes from under a finger.
	const [chosen, setChosen] = useState(value);
	if (value.some((id) => !chosen.includes(id))) setChosen([...chosen, ...value]);
	const isLoading = tags.length > SHORT_LIST && !usualIds;
	const shown = showsAll ? tags : isLoading ? [] : shortListOf(tags, usualIds ?? [], ({ id }) => chosen.includes(id));

	// A tag that is made from here is meant for this mood, so it is chosen as soon as it exists.
	const awaited = useRef<string>(undefined);
	useEffect(() => {
		const made = tags.find(({ id }) => id === awaited.current);
		if (!made) return;
		awaited.current = undefined;
		onChange(toggled(value, made.id));
	});

	function makeTag(): void {
		awaited.current = newId();
		router.navigate("MoodTagEditor", { id: awaited.current });
	}

	return (
		<Field name={name} label={t("moodTags.title")} optional>
			<Stack row wrap gap="rows" role="group" aria-label={t("moodTags.title")}>
				{shown.map((tag) => (
					<Chip
						key={tag.id}
						role="checkbox"
						label={tag.name}
						isOn={value.includes(tag.id)}
						onPress={() => onChange(toggled(value, tag.id))}
						testID={`field-tags-${tag.id}`}
					/>
				))}
				{!isLoading && shown.length < tags.length && (
					<ShowMore count={tags.length - shown.length} onPress={() => setShowsAll(true)} testID="more-tags" />
				)}
			</Stack>
			<Stack row wrap gap="none">
				<ActionButton look="bare" icon="add" label={t("moodTags.add")} onPress={makeTag} testID="add-tag" />
				<ActionButton
					look="bare"
					icon="pricetags-outline"
					label={t("moodTags.edit")}
					onPress={() => router.navigate("MoodTags")}
					testID="edit-tags"
				/>
			</Stack>
		</Field>
	);
}
