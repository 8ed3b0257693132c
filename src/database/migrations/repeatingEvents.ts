export const REPEATING_EVENTS = ``;
