import { useState } from "react";
import { AppText, Card, Section, ShowMore } from "@/components";
import { t } from "@/i18n";
import { MOOD_NOTE_LIMIT, NAME_LIMIT } from "@/utils/readText";
import type { LeftOut } from "../types";

const FIRST_LINES = 10;
const MORE_LINES = 100;

function showLeftOut({ line, cause, value }: LeftOut): string {
	const words = t("moodImport.line", {
		line: String(line),
		cause: t(`moodImport.causes.${cause}`, { max: MOOD_NOTE_LIMIT }),
	});
	return value ? `${words} (${[...value].slice(0, NAME_LIMIT).join("")})` : words;
}

export default function LeftOutLines({ lines, columns }: { lines: LeftOut[]; columns: string[] }) {
	const [count, setCount] = useState(FIRST_LINES);
	if (lines.length + columns.length === 0) return null;

	return (
		<Section title={t("moodImport.leftOut")}>
			<Card>
				{lines.slice(0, count).map((each) => (
					<AppText key={each.line} kind="secondary" testID="import-left-out">
						{showLeftOut(each)}
					</AppText>
				))}
				{lines.length > count && (
					<ShowMore count={lines.length - count} onPress={() => setCount(count + MORE_LINES)} testID="more-lines" />
				)}
				{columns.length > 0 && (
					<AppText kind="secondary" testID="import-unread">
						{t("moodImport.unread", { count: columns.length, names: columns.join(", ") })}
					</AppText>
				)}
			</Card>
		</Section>
	);
}
