import type { Day } from "@/types/time";

export type Job = "save" | "restore" | "export";

/** Told how far a job is, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

/** Saves a file under a name that nothing in the folder has, and resolves to that name. */
export type SaveFile = (stem: string, extension: string, bytes: Uint8Array<ArrayBuffer>) => Promise<string>;

/** How many records each table holds, by its name. */
export type Counts = Record<string, number>;

/** `first` and `last` are null when nothing in it has a date. */
export type Contents = { counts: Counts; first: Day | null; last: Day | null };

/** `kept` counts the backup's records that gave way to the phone's. */
export type Restored = { added: Counts; kept: Counts; settings: "same" | "taken" | "kept" | "mixed" };
