import { useRoute } from "@react-navigation/native";
import type { ReactNode } from "react";
import type { Dated, DayPageQuery, Table } from "@/database";
import { removeWithUndo, useOpenInPlace, type FormActions } from "@/hooks";
import { t } from "@/i18n";
import type { PlainMetric } from "@/theme";
import type { EntryParams } from "@/types/routes";
import type { Day } from "@/types/time";
import { isDay } from "@/utils/days";
import Icon from "../Icon";
import ListRow from "../ListRow";
import DayEntries from "./DayEntries";
import EditorFrame from "./EditorFrame";

type EntryRoute = `${Capitalize<PlainMetric>}Editor`;

type Props<Entry> = {
	form: FormActions & { dayBehind: Day };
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
	const route = useRoute();
	const { id } = route.params as EntryParams;

	const openInPlace = useOpenInPlace(route.name as EntryRoute);

	const drawRow = (listed: Entry) => (
		<ListRow
			{...describe(listed)}
			trailing={<Icon name={listed.id === id ? "create-outline" : "chevron-forward"} size={18} tone="muted" />}
			onPress={listed.id === id ? undefined : () => openInPlace({ date: form.dayBehind, id: listed.id })}
			testID="entry-row"
		/>
	);
	return (
		<EditorFrame
			form={form}
			onDelete={id === undefined ? undefined : () => removeWithUndo(table, id, t("common.entryDeleted"), restore)}
			footer={
				<DayEntries
					title={t("form.logged")}
					date={isDay(date) ? date : form.dayBehind}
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
