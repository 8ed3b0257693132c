import { Dot, EmptyNotice, Icon, ListRow, Page, Stack } from "@/components";
import { useQuery, useRouter } from "@/hooks";
import { t } from "@/i18n";
import { categoryLabel } from "../categories";
import { allCategories, usedCategoryIds } from "../database";

export default function Categories() {
	const router = useRouter();
	const categories = useQuery(allCategories());
	const used = useQuery(usedCategoryIds());
	if (!categories || !used) return null;
	return (
		<Page>
			{categories.length === 0 && (
				<EmptyNotice emoji="🏷️" title={t("categories.empty")} hint={t("categories.emptyHint")} />
			)}
			<Stack gap="rows">
				{categories.map((category) => (
					<ListRow
						key={category.id}
						title={categoryLabel(category)}
						detail={t(used.includes(category.id) ? "categories.used" : "categories.unused")}
						leading={<Dot color={category.color} size={14} />}
						trailing={<Icon name="chevron-forward" size={18} tone="muted" />}
						onPress={() => router.navigate("CategoryEditor", { id: category.id })}
						testID="category-row"
					/>
				))}
			</Stack>
		</Page>
	);
}
