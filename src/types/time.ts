/** A local calendar day, as `2027-01-06`. */
export type Day = string;

/** A wall time, as `22:30`. */
export type Time = string;

/** ISO 8601 in local time with its offset, as `2027-01-06T22:30:00.000-03:00`. */
export type Timestamp = string;

/** Milliseconds since 1970. */
export type Instant = number;

export type WeekStart = "mon" | "sun";
