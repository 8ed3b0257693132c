import { useEffect, useRef } from "react";
import { ActionButton, Chip, Field, Stack } from "@/components";
import { newId } from "@/database";
import { useRouter, type FieldProps } from "@/hooks";
import { t } from "@/i18n";
import { toggled } from "@/utils/toggled";
import { useMoodTags } from "../tags";

export default function TagField({ name, value, onChange }: FieldProps<string[]>) {
	const tags = useMoodTags() ?? [];
	const router = useRouter();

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
				{tags.map((tag) => (
					<Chip
						key={tag.id}
						role="checkbox"
						label={tag.name}
						isOn={value.includes(tag.id)}
						onPress={() => onChange(toggled(value, tag.id))}
						testID={`field-tags-${tag.id}`}
					/>
				))}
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
