export { randomUUID as newId } from "expo-crypto";
export { announce, betweenWrites, commit, onCommit, type Change } from "./changes";
export { eraseDatabase, openDatabase, useDamage } from "./connection";
export {
	dailyLogQuery,
	dayQuery,
	perDay,
	replacingDay,
	type DayByDay,
	type DayByDay as DailyLog,
	type DailySource,
} from "./dailyLog";
export { storageFailureOf } from "./failures";
export { follow, pin, reloadChanged, reloadFailed, useHasFailedRead, useOutcomes } from "./liveQueries";
export { defineQuery, type Query } from "./query";
export { defineTable, selectRows, type Table } from "./table";
