import { commit, newId, type Change } from "@/database";
import { ask, askToConfirm, dismissToastAbout, feelTap, offerUndo, removeIfConfirmed, showToast } from "@/hooks";
import { showMoment, t } from "@/i18n";
import { remember } from "@/settings";
import type { Timestamp } from "@/types/time";
import { dayOf, stampAt, stampNow } from "@/utils/timestamps";
import { activeFast, choiceTable, fastTable, neighboursOf, protocolTable } from "./database";
import type { Fast, FastProtocol } from "./types";
import { overlapping } from "./utils/draft";
import { endedAt, isFarPastTarget, plannedEnd, startedAt } from "./utils/timer";

const choosing = (protocolId: string): Change => choiceTable.put({ id: "chosen", protocolId });

export async function chooseProtocol(id: string): Promise<void> {
	await Promise.all([remember("protocolId", id), commit(choosing(id))]);
}

/** Takes over the choice that a restore has brought. */
export async function adoptChosenProtocol(): Promise<void> {
	const choice = await choiceTable.byId("chosen").load();
	if (choice) await remember("protocolId", choice.protocolId);
}

export async function startFast(protocol: FastProtocol): Promise<void> {
	const fast = startedAt(newId(), protocol, stampNow());
	// On a slow disk, Start can be tapped again before any screen shows the first.
	const isStarted = await commit(async () => {
		const result = (await activeFast().load()) === null;
		return { result, changes: result ? [fastTable.put(fast), choosing(protocol.id)] : [] };
	});
	if (!isStarted) return;
	const message = t("fasting.startedToast", { protocol: protocol.name });
	offerUndo({ about: fast.id, message }, () => commit(fastTable.remove(fast.id)));
	feelTap();
}

/** Takes an End back, unless another fast has been started or added since. */
export async function resumeFast(ended: Fast): Promise<void> {
	const resumed: Fast = { ...ended, end: null, status: "active" };
	await commit(async () => {
		const others = await neighboursOf(ended.id, ended.start);
		if (!others.some(({ end }) => end === null) && overlapping(resumed, others, stampNow()).length === 0) {
			return fastTable.put(resumed, ended);
		}
		showToast({ about: "overlap", message: t("problem.overlap") });
		return [];
	});
}

async function endAt(fast: Fast, end: Timestamp): Promise<void> {
	await commit(fastTable.put(endedAt(fast, end), fast));
	// The Undo of its start would now delete a finished fast.
	dismissToastAbout(fast.id);
}

/** Ends the running fast. Before its target it asks first, and far past it, it asks when the fast really ended. */
export async function endFast(fast: Fast, pickEnd: () => void): Promise<void> {
	if (Date.now() < plannedEnd(fast)) {
		const early = {
			title: t("fasting.endEarlyTitle"),
			message: t("fasting.endEarlyMessage"),
			action: t("fasting.end"),
		};
		if (!(await askToConfirm(early))) return;
	} else if (isFarPastTarget(fast, Date.now())) {
		const target = stampAt(plannedEnd(fast));
		const answer = await ask({
			title: t("fasting.whenTitle"),
			message: t("fasting.whenMessage", { time: showMoment(target, dayOf(stampNow())) }),
			answers: [
				{ id: "confirm", label: t("fasting.whenNow") },
				{ id: "end-at-target", label: t("fasting.whenTarget") },
				{ id: "end-pick", label: t("fasting.whenOther") },
			],
		});
		if (answer === "end-at-target") return endAt(fast, target);
		if (answer === "end-pick") return pickEnd();
		if (answer === null) return;
	}
	await endAt(fast, stampNow());
}

export const saveFast = (fast: Fast, from?: Fast): Promise<void> => commit(fastTable.put(fast, from));

export const removeFast = (id: string): Promise<void | false> =>
	removeIfConfirmed(t("fasting.deleteTitle"), fastTable.remove(id));

/** A new protocol becomes the chosen one. */
export async function saveProtocol(protocol: FastProtocol, from: FastProtocol | undefined): Promise<void> {
	await commit([protocolTable.put(protocol, from), ...(from ? [] : [choosing(protocol.id)])]);
	if (!from) await remember("protocolId", protocol.id);
}

/** Hides a custom protocol, and deletes it too if no fast uses it. */
export function retireProtocol(id: string): Promise<void | false> {
	return removeIfConfirmed(t("fasting.deleteProtocolTitle"), [
		protocolTable.update("hidden = 1 WHERE id = ?", id),
		protocolTable.change(
			"DELETE FROM fastProtocols WHERE id = ?1 AND NOT EXISTS (SELECT 1 FROM fasts WHERE protocolId = ?1)",
			id,
		),
	]);
}
