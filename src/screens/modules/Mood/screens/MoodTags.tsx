import { ActionButton, AppText, Icon, ListRow, Page, Stack } from "@/components";
import { newId } from "@/database";
import { useRouter } from "@/hooks";
import { t } from "@/i18n";
import { useMoodTags } from "../tags";

export default function MoodTags() {
	const router = useRouter();
	const tags = useMoodTags();
	const open = (id: string): void => router.navigate("MoodTagEditor", { id });
	return (
		<Page>
			<AppText kind="secondary" tone="muted">
				{t("moodTags.hint")}
			</AppText>
			<Stack gap="rows">
				{tags?.map(({ id, name }) => (
					<ListRow
						key={id}
						title={name}
						trailing={<Icon name="chevron-forward" size={18} tone="muted" />}
						onPress={() => open(id)}
						testID="tag-row"
					/>
				))}
			</Stack>
			<ActionButton icon="add" label={t("moodTags.add")} onPress={() => open(newId())} testID="add-tag" />
		</Page>
	);
}
