import { eraseFile } from "./connection";
import { fileNumbered, liveNumber, setLiveNumber } from "./liveFile.web";

export const spareFile = (): string => fileNumbered(liveNumber() + 1);

async function eraseWithLog(name: string): Promise<void> {
	for (const ending of ["-journal", "-wal", ""]) await eraseFile(name + ending);
}

export const eraseSpare = (): Promise<void> => eraseWithLog(spareFile());

export async function eraseSetAside(): Promise<void> {
	await eraseSpare();
	for (let number = 0; number < liveNumber(); number++) await eraseWithLog(fileNumbered(number));
}

export const promoteSpare = (): void => setLiveNumber(liveNumber() + 1);

export const resetLiveName = (): void => setLiveNumber(0);

/** A browser reads a picked file where it is. */
export async function eraseTemporaryCopies(): Promise<void> {}
