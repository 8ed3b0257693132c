export const MOOD_TAGS = ``;
