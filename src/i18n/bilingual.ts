type Wording = { [key: string]: string | Wording };

/** Pairs the two languages; a key that either lacks fails the type check. */
export function bilingual<English extends Wording>(en: English, pt: NoInfer<English>): { en: English; pt: English } {
	return { en, pt };
}
