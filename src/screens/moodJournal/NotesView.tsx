import { StyleSheet } from "react-native";
import { EmptyNotice, PagedList, SearchBox, SectionTitle, Stack } from "@/components";
import { useLoaded, usePages, useToday } from "@/hooks";
import { showNearDay, t } from "@/i18n";
import { DayHeading, MoodRow, moodsMatching, type MoodFilter } from "@/screens/modules/Mood";
import { SPACE } from "@/theme";
import { isBlank } from "@/utils/readNumber";
import FilterChips from "./components/FilterChips";

const FIRST_PAGE = 12;
const PAGE = 40;

function Matches({ filter }: { filter: MoodFilter }) {
	const today = useToday();
	const pages = usePages((limit, offset) => moodsMatching(filter, limit, offset), PAGE, FIRST_PAGE);
	const isWhole = isBlank(filter.text) && filter.scores.length === 0 && filter.tagId === null;
	return (
		<PagedList
			{...pages}
			empty={
				isWhole ? (
					<EmptyNotice emoji="📖" title={t("mood.historyEmpty")} hint={t("mood.historyEmptyHint")} />
				) : (
					<EmptyNotice emoji="🔍" title={t("common.nothingFound")} hint={t("journal.nothingFoundHint")} />
				)
			}
			heading={({ date }, previous) =>
				date !== previous?.date &&
				(isWhole ? <DayHeading date={date} /> : <SectionTitle title={showNearDay(date, today)} />)
			}
			draw={(entry) => <MoodRow entry={entry} search={filter.text} />}
		/>
	);
}

export default function NotesView({
	filter,
	onChange,
}: {
	filter: MoodFilter;
	onChange: (part: Partial<MoodFilter>) => void;
}) {
	// The last matches stay, marked by their own search, until the next have loaded.
	const read = (json: string): MoodFilter => JSON.parse(json) as MoodFilter;
	const [shown] = useLoaded(JSON.stringify(filter), (json) => moodsMatching(read(json), FIRST_PAGE + 1, 0));

	return (
		<>
			<Stack gap="rows" style={sheet.controls}>
				<SearchBox
					label={t("journal.search")}
					testID="mood-search"
					value={filter.text}
					onChange={(text) => onChange({ text })}
				/>
				<FilterChips filter={filter} onChange={onChange} />
			</Stack>
			<Matches key={shown} filter={read(shown)} />
		</>
	);
}

const sheet = StyleSheet.create({
	controls: { paddingTop: SPACE.hair, paddingHorizontal: SPACE.normal },
});
