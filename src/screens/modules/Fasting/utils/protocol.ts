import { checkAll, Problem, type Checked } from "@/utils/problems";
import { readNumber } from "@/utils/readNumber";
import { isSameText, NAME_LIMIT, readText } from "@/utils/readText";
import type { FastProtocol } from "../types";

type ProtocolDraft = { id: string; name: string; fastHours: string };

export function checkProtocol(
	{ id, name, fastHours }: ProtocolDraft,
	offered: readonly FastProtocol[],
): Checked<FastProtocol> {
	const isTaken = offered.some((other) => other.id !== id && isSameText(other.name, name));
	return checkAll({
		id,
		name: isTaken ? new Problem("nameTaken") : readText(name, NAME_LIMIT),
		fastHours: readNumber(fastHours, { min: 1, max: 72, decimals: 1 }),
		builtIn: false,
		hidden: false,
	});
}
