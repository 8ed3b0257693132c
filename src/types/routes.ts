import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { Day } from "./time";

export type TabRoutes = Record<"Today" | "Plan" | "Health" | "Fasting" | "Reminders", undefined>;

/** Each module adds its own routes in its types.ts, so modules navigate to each other without an import. */
export interface Routes {
	Tabs: NavigatorScreenParams<TabRoutes> | undefined;
	Summary: { date?: Day };
	Trends: undefined;
	Search: undefined;
	Report: undefined;
	/** `date` is any day of the week to show. */
	Week: { date?: Day };
	Settings: undefined;
	DeleteAll: undefined;
}

export type StackRoutes = { [Name in keyof Routes]: Routes[Name] };

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<StackRoutes, Name>;

/** A health form opens from a day, and on the entry with `id` to correct it. */
export type EntryParams = { date: Day; id?: string };

/** A route with its parameters. */
export type Destination = { [Name in keyof StackRoutes]: [Name, StackRoutes[Name]] }[keyof StackRoutes];
