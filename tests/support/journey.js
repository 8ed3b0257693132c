/** A user's steps, written once and run both in the browser and under the iOS preset. */
export function journey(name, options, run) {
	return { name, options, run };
}

/** Taps test ids in turn. "back" is the header's control, and "yes", "no", a scope and a settling answer a question. */
export async function tapAll(user, ...ids) {
	const others = { back: () => user.back(), yes: () => user.answer("confirm"), no: () => user.answer("cancel") };
	for (const id of ids) await (others[id]?.() ?? (/^(scope|settle)-/.test(id) ? user.answer(id) : user.tap(id)));
}

/** Fills in fields by name and saves. */
export async function saveWith(user, fields) {
	for (const [name, value] of Object.entries(fields)) await user.type(`field-${name}`, value);
	await user.tap("save");
}
