import { defineQuery, selectRows } from "@/database";
import type { Day } from "@/types/time";
import { METRICS } from "./metrics";

const TABLES = METRICS.map((metric) => ({ name: `${metric}Entries` }));

const LATEST = TABLES.map(({ name }) => `coalesce((SELECT max(date) FROM ${name} WHERE date > ?1), ?1)`);

/** Today, or the last day with an entry where a flight west or a clock set back has left one ahead. */
export const lastReachableDay = defineQuery(TABLES, async (today: Day) => {
	const [last] = await selectRows<{ day: Day }>(`SELECT max(${LATEST}) AS day`, today);
	return last?.day ?? today;
});
