import { AppText, EditorFrame, TextField, withRecord, type EditorProps } from "@/components";
import { useForm, useQuery } from "@/hooks";
import { t } from "@/i18n";
import type { Routes } from "@/types/routes";
import { andThen, checkAll, refuse, type Checked } from "@/utils/problems";
import { NAME_LIMIT, readText } from "@/utils/readText";
import { categoryLabel, findCategory } from "../categories";
import { allCategories, categoryTable, usedCategoryIds } from "../database";
import type { ReminderCategory } from "../types";
import { removeCategory, saveCategory } from "../writes";

async function checkName(category: ReminderCategory, typed: string): Promise<Checked<ReminderCategory>> {
	const others = (await allCategories().load()).filter(({ id }) => id !== category.id);
	return andThen(checkAll({ name: readText(typed, NAME_LIMIT) }), ({ name }) => {
		if (name === categoryLabel(category)) return { value: category };
		return findCategory(others, name) ? refuse("name", "nameTaken") : { value: { ...category, name, isRenamed: true } };
	});
}

function CategoryForm({ saved }: { saved: ReminderCategory }) {
	const isUsed = useQuery(usedCategoryIds())?.includes(saved.id);
	const form = useForm({
		initial: () => ({ name: categoryLabel(saved) }),
		check: ({ name }) => checkName(saved, name),
		save: (category) => saveCategory(category, saved),
	});
	return (
		<EditorFrame form={form} onDelete={isUsed === false ? () => removeCategory(saved.id) : undefined}>
			<TextField {...form.field("name")} label={t("reminders.categoryName")} limit={NAME_LIMIT} />
			{isUsed && (
				<AppText kind="secondary" tone="muted" testID="category-in-use">
					{t("categories.usedHint")}
				</AppText>
			)}
		</EditorFrame>
	);
}

// A category is made in a reminder's form, so this one always has a record.
function CategoryEditor({ saved }: EditorProps<Routes["CategoryEditor"], ReminderCategory>) {
	return saved && <CategoryForm saved={saved} />;
}

export default withRecord(categoryTable, CategoryEditor);
