import { useQuery } from "@/hooks";
import { usePreferences } from "@/settings";
import { DEFAULT_PROTOCOL_ID, offeredProtocols } from "./database";
import type { FastProtocol } from "./types";

/** The protocols on offer and the one last chosen; `chosen` is undefined until they have loaded. */
export function useProtocols(): { offered: FastProtocol[]; chosen: FastProtocol | undefined } {
	const offered = useQuery(offeredProtocols()) ?? [];
	const chosenId = usePreferences(({ protocolId }) => protocolId);
	const find = (wanted?: string | null) => offered.find(({ id }) => id === wanted);
	return { offered, chosen: find(chosenId) ?? find(DEFAULT_PROTOCOL_ID) };
}

export function protocolChoices(offered: readonly FastProtocol[]): { value: string; label: string }[] {
	return offered.map(({ id, name }) => ({ value: id, label: name }));
}
