import type { Timestamp } from "@/types/time";

/** A custom protocol that past fasts use is hidden in place of being deleted. */
export type FastProtocol = { id: string; name: string; fastHours: number; builtIn: boolean; hidden: boolean };

/** A copy of the last choice, for backups. Screens read it from the preferences. */
export type ProtocolChoice = { id: "chosen"; protocolId: string };

export type Fast = {
	id: string;
	protocolId: string;
	/** The name and the target are those that the protocol had at the start. */
	protocolName: string;
	targetHours: number;
	start: Timestamp;
	end: Timestamp | null;
	status: "active" | "completed" | "ended_early";
};

declare module "@/types/routes" {
	interface Routes {
		FastHistory: undefined;
		/** Without `id` it adds a past fast. With `isEnding` it ends a running one at a chosen time. */
		FastEditor: { id?: string; isEnding?: boolean };
		ProtocolEditor: { id?: string };
	}
}
