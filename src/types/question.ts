/** One way to go ahead. In the browser, `id` is its button's test id. */
type Answer<Id> = { id: Id; label: string; isDestructive?: boolean };

export type Question<Id> = { title: string; message?: string; answers: readonly Answer<Id>[] };
