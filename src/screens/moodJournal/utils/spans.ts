import type { Day } from "@/types/time";
import { monthFirstDay, shiftDay, shiftMonth } from "@/utils/days";

export const monthLastDay = (day: Day): Day => shiftDay(shiftMonth(monthFirstDay(day), 1), -1);

export const yearFirstDay = (day: Day): Day => `${day.slice(0, 4)}-01-01` as Day;

export const yearLastDay = (day: Day): Day => `${day.slice(0, 4)}-12-31` as Day;
