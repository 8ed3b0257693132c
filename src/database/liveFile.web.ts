// The browser's SQLite cannot rename a file, so there a damaged one keeps its name and the next takes a new one.
const KEY = "databaseNumber";

export const liveNumber = (): number => Number(localStorage.getItem(KEY));

export const setLiveNumber = (number: number): void =>
	number === 0 ? localStorage.removeItem(KEY) : localStorage.setItem(KEY, String(number));

export const fileNumbered = (number: number): string => (number === 0 ? "organizer.db" : `organizer-${number}.db`);

export const liveFile = (): string => fileNumbered(liveNumber());
