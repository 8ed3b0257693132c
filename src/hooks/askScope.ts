import { t } from "@/i18n";
import type { Scope } from "@/utils/repeats";
import { ask } from "./ask";

type Question = { title: string; message?: string; scopes?: readonly Scope[]; isDestructive?: boolean };

/** Undefined if the user calls it off. */
export async function askScope({
	scopes = ["one", "later"],
	isDestructive,
	...wording
}: Question): Promise<Scope | undefined> {
	const answers = scopes.map((scope) => ({ id: `scope-${scope}`, label: t(`repeats.scopes.${scope}`), isDestructive }));
	const answer = await ask({ ...wording, answers });
	return scopes.find((scope) => answer === `scope-${scope}`);
}
