import type { Outcome, Start } from "@/database";
import type { MessageKey } from "@/i18n";
import type { Day } from "@/types/time";

export type Job = "save" | "restore" | "export" | "import" | "report";

/** Told how far a job is, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

/** Saves a file under a name that nothing in the folder has, and resolves to that name. */
export type SaveFile = (stem: string, extension: string, bytes: Uint8Array<ArrayBuffer>) => Promise<string>;

/** How many there are of each kind of record, under the message that words them. */
export type Counts = Partial<Record<MessageKey, number>>;

/** Null when nothing in it has a date. */
export type DateRange = Record<"first" | "last", Day | null>;

/** The rows of a file that the app cannot read, with the names of the first few. */
export type Unreadable = { kind: MessageKey; count: number; names: string[] }[];

/** The switches that the user has set, by id. */
export type Switches = Partial<Record<string, boolean>>;

/** What a restore does to the phone. A start that `wasEnded` there is off unless the user switches it on. */
export type Report = { counts: Record<Outcome, Counts>; starts: (Start & { isOn: boolean })[] };
