import { useState, type ComponentType, type ReactNode } from "react";
import type { Table } from "@/database";
import { useQuery } from "@/hooks";
import { t } from "@/i18n";
import EmptyNotice from "../EmptyNotice";

/** `saved` is the record as it is stored now, and undefined in a form for a new one. */
export type EditorProps<Params, Item> = Params & { saved: Item | undefined };

/**
 * Makes a form into a screen that loads the record whose `id` is in its route, and follows it. If the record is deleted
 * while the form is open, the form keeps what it last was, so nothing typed is lost.
 */
export default function withRecord<Item, Params extends { id?: string }>(
	table: Pick<Table<Item>, "byId">,
	Form: ComponentType<EditorProps<Params, Item>>,
): (props: { route: { params: Params } }) => ReactNode {
	function Loader({ id, params }: { id: string; params: Params }) {
		const stored = useQuery(table.byId(id));
		const [known, setKnown] = useState(stored);
		if (stored && stored !== known) setKnown(stored);
		const saved = stored ?? known;
		if (saved) return <Form {...params} saved={saved} />;
		return stored === null && <EmptyNotice emoji="🍃" title={t("form.gone")} hint={t("form.goneHint")} />;
	}

	return function RecordScreen({ route: { params } }) {
		const { id } = params;
		return id === undefined ? <Form {...params} saved={undefined} /> : <Loader key={id} id={id} params={params} />;
	};
}
