export const REPEATING_TASKS = ``;
