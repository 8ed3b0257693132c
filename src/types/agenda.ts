import type { ReactElement } from "react";
import type { Instant } from "./time";

/** What a module has for Today: the rows that need the owner now, and the others, each with its place in time. */
export type Agenda = {
	pressing: ReactElement[];
	others: { at: Instant; row: ReactElement }[];
	foldedCount: number;
	unfold: () => void;
};
