import { useQuery } from "@/hooks";
import { usePreferences } from "@/settings";
import { allProtocols, DEFAULT_PROTOCOL_ID } from "./database";
import type { FastProtocol } from "./types";

/** The protocols on offer and the one last chosen; `chosen` is undefined until they have loaded. */
export function useProtocols(): { offered: FastProtocol[]; chosen: FastProtocol | undefined } {
	const offered = useQuery(allProtocols())?.filter(({ hidden }) => !hidden) ?? [];
	const chosenId = usePreferences(({ protocolId }) => protocolId);
	const find = (wanted?: string | null) => offered.find(({ id }) => id === wanted);
	return { offered, chosen: find(chosenId) ?? find(DEFAULT_PROTOCOL_ID) };
}
