export { randomUUID as newId } from "expo-crypto";
export { commit, onCommit, onWipe, wipeDatabase, type Change } from "./changes";
export { openDatabase } from "./connection";
export { dayQuery, replacingDay, totalsQuery, type DailyTotals } from "./dailyLog";
export { storageFailureOf } from "./failures";
export { defineQuery, type Query } from "./query";
export { defineTable, selectRows, type Table } from "./table";
