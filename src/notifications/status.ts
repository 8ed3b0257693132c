import { create } from "zustand";
import type { Permission } from "./notifier";

export type ScheduleTrouble = "failed" | "overLimit";

type ScheduleStatus = {
	permission: Permission;
	/** Why a record's notifications are not pending although they are allowed, by the record's id. */
	troubles: Partial<Record<string, ScheduleTrouble>>;
	/** The system's state or the records could not be read. */
	isUnread: boolean;
	/** Something that no record calls for could not be cancelled. */
	hasStrays: boolean;
};

export const useScheduleStatus = create<ScheduleStatus>(() => ({
	permission: "undetermined",
	troubles: {},
	isUnread: false,
	hasStrays: false,
}));

export function isFailing({ troubles, isUnread, hasStrays }: ScheduleStatus): boolean {
	return isUnread || hasStrays || Object.values(troubles).includes("failed");
}
