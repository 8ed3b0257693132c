import { ENTRY_TABLES } from "@/database";
import type { Day } from "@/types/time";

export type Job = "save" | "restore" | "export";

/** Told how far a job is, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

/** Saves a file under a name that nothing in the folder has, and resolves to that name. */
export type SaveFile = (stem: string, extension: string, bytes: Uint8Array<ArrayBuffer>) => Promise<string>;

/** The tables whose rows the user knows as records, in the order that they are named. */
export const KINDS = [...ENTRY_TABLES, "tasks", "events", "weeklyGoals", "fasts", "reminders"] as const;

export type Counts = Record<(typeof KINDS)[number], number>;

/** `first` and `last` are null when nothing in it has a date. */
export type Contents = { counts: Counts; first: Day | null; last: Day | null };

/** `kept` counts the backup's records that gave way to the phone's. */
export type Restored = { added: Counts; kept: Counts; settings: "same" | "taken" | "kept" | "mixed" };
