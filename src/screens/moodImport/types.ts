import type { MoodScore } from "@/screens/modules/Mood";
import type { Time } from "@/types/time";
import type { DateOrder, DateReadings } from "./utils/cells";
import type { MoodTable } from "./utils/table";

export type LeftOutCause =
	"broken" | "noDate" | "badDate" | "badTime" | "noMood" | "offScale" | "unwanted" | "future" | "longNote";

/** `value` is the cell at fault, where there is one. */
export type LeftOut = { line: number; cause: LeftOutCause; value?: string };

/** A row as far as it can be read before the user has been asked anything. */
export type FileRow = {
	line: number;
	date: DateReadings;
	dateText: string;
	time: Time | null;
	mood: number | string;
	tags: string[];
	note: string | null;
};

export type MoodFile = {
	source: MoodTable["source"];
	rows: FileRow[];
	leftOut: LeftOut[];
	/** The headings of the columns that hold something and are not read. */
	unread: string[];
	/** The top of the scale, where a heading or a cell names it. */
	scaleTop?: number;
};

export type Scale = readonly [worst: number, best: number];

/** `faces` has a score for each word, in its folded form, or null to leave its rows out. */
export type Answers = { order?: DateOrder; scale?: Scale; faces: ReadonlyMap<string, MoodScore | null> };

declare module "@/types/routes" {
	interface Routes {
		MoodImport: undefined;
	}
}
