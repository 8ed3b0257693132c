/** A local calendar day, as `2027-01-06`. */
export type Day = `${number}-${number}-${number}`;

/** A wall time, as `22:30`. */
export type Time = `${number}:${number}`;

/** ISO 8601 in local time with its offset, as `2027-01-06T22:30:00.000-03:00`. */
export type Timestamp = `${Day}T${Time}:${string}`;

/** Milliseconds since 1970. */
export type Instant = number;

/** A time zone's name, as `America/Sao_Paulo`. */
export type Zone = string;

export type WeekStart = "mon" | "sun";
