import { ask } from "@/hooks";
import { t } from "@/i18n";
import type { EventFields, Scope } from "./types";

const SCOPES = ["one", "later", "all"] as const;

type Wording = { title: string; message?: string; isDestructive: boolean };

async function askScope(scopes: readonly Scope[], { isDestructive, ...wording }: Wording): Promise<Scope | undefined> {
	const answers = scopes.map((scope) => ({ id: `scope-${scope}`, label: t(`events.scopes.${scope}`), isDestructive }));
	const answer = await ask({ ...wording, answers });
	return scopes.find((scope) => answer === `scope-${scope}`);
}

/** Undefined if the user calls it off. */
export function askDeleteScope(): Promise<Scope | undefined> {
	return askScope(SCOPES, { title: t("events.deleteWhich"), message: t("common.noWayBack"), isDestructive: true });
}

/** One occurrence has no rule or last day of its own, so a change to those is for the later ones or for all. */
export function askSaveScope(shown: EventFields, edited: EventFields): Promise<Scope | undefined> {
	const isEnding = edited.repeat === "none";
	const isForSeries = edited.repeat !== shown.repeat || edited.lastDay !== shown.lastDay;
	return askScope(isForSeries ? SCOPES.slice(1) : SCOPES, {
		title: t("events.saveWhich"),
		message: isEnding ? t("events.endsRepeat") : undefined,
		isDestructive: isEnding,
	});
}
