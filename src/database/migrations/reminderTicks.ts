export const REMINDER_TICKS = ``;
