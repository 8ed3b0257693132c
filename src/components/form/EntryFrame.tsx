import { StackActions, useRoute } from "@react-navigation/native";
import type { ReactNode } from "react";
import { type Dated, type DayPageQuery, type Table } from "@/database";
import { removeWithUndo, useRouter, type FormActions } from "@/hooks";
import { t } from "@/i18n";
import type { EntryParams } from "@/types/routes";
import { isDay } from "@/utils/days";
import Icon from "../Icon";
import ListRow from "../ListRow";
import DayEntries from "./DayEntries";
import EditorFrame from "./EditorFrame";

type Props<Entry> = {
	form: FormActions;
	table: Table<Entry>;
	query: DayPageQuery<Entry>;
	/** How Undo puts a deleted entry back, where its day may have been taken since. */
	restore?: (entry: Entry) => Promise<void>;
	/** The date as it stands in the form. */
	date: string;
	describe: (entry: Entry) => { title: string; detail?: string };
	children: ReactNode;
};

/** A plain health form: it deletes with an undo, and lists the day's entries, each of which opens in its place. */
export default function EntryFrame<Entry extends Dated>(props: Props<Entry>) {
	const { form, table, query, restore, date, describe, children } = props;
	const router = useRouter();
	const route = useRoute();
	const { id, date: openedOn } = route.params as EntryParams;

	const open = (entry: Entry): void =>
		router.dispatch(StackActions.replace(route.name, { date: openedOn, id: entry.id }));
	const remove = async (saved: string): Promise<void | false> =>
		(await form.mayDiscard()) && removeWithUndo(table, saved, t("common.entryDeleted"), restore);

	const drawRow = (listed: Entry) => (
		<ListRow
			{...describe(listed)}
			trailing={<Icon name={listed.id === id ? "create-outline" : "chevron-forward"} size={18} tone="muted" />}
			onPress={listed.id === id ? undefined : () => open(listed)}
			testID="entry-row"
		/>
	);
	return (
		<EditorFrame
			form={form}
			onDelete={id === undefined ? undefined : () => remove(id)}
			footer={
				<DayEntries
					title={t("form.logged")}
					date={isDay(date) ? date : openedOn}
					query={query}
					firstPage={20}
					moreTestID="more-entries"
					draw={drawRow}
				/>
			}
		>
			{children}
		</EditorFrame>
	);
}
