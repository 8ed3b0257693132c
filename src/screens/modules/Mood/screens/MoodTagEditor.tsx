import { useState } from "react";
import { EditorFrame, TextField } from "@/components";
import { askToConfirm, useForm } from "@/hooks";
import { t } from "@/i18n";
import type { ScreenProps } from "@/types/routes";
import { NAME_LIMIT } from "@/utils/readText";
import { useMoodTags } from "../tags";
import type { MoodTag } from "../types";
import { checkTag } from "../utils/tags";
import { removeTag, saveTag } from "../writes";

function TagForm({ id, tags }: { id: string; tags: MoodTag[] }) {
	const [saved] = useState(tags.find((tag) => tag.id === id));
	const form = useForm<MoodTag, MoodTag>({
		initial: () => saved ?? { id, name: "" },
		check: (draft) => checkTag(draft, tags),
		// A starter tag that keeps its name goes on following the phone's language.
		save: async (tag) => (tag.name === saved?.name ? undefined : saveTag(tag)),
	});

	async function remove(name: string): Promise<void | false> {
		const question = { title: t("moodTags.removeTitle", { name }), message: t("moodTags.removeMessage") };
		return (await askToConfirm({ ...question, action: t("common.delete") })) && removeTag(id);
	}

	return (
		<EditorFrame form={form} onDelete={saved && (() => remove(saved.name))}>
			<TextField {...form.field("name")} label={t("moodTags.name")} limit={NAME_LIMIT} autoFocus={!saved} />
		</EditorFrame>
	);
}

export default function MoodTagEditor({ route }: ScreenProps<"MoodTagEditor">) {
	const tags = useMoodTags();
	return tags && <TagForm id={route.params.id} tags={tags} />;
}
