import { refuseSize, Trouble, type SizeLimit } from "./trouble";

// The offsets are those of sqlite.org/fileformat.html.
const MAGIC = [..."SQLite format 3\0"].map((letter) => letter.charCodeAt(0));
const HEADER_SIZE = 100;
const UTF_8 = 1;

/** About one and a half times a hundred years of records. A restore needs over three times a file's size in memory. */
export const BACKUP_LIMIT: SizeLimit = { megabytes: 230, cause: "tooLarge" };

/** The format version of a whole SQLite file. */
export function formatOf(bytes: Uint8Array): number {
	refuseSize(bytes.length, BACKUP_LIMIT);
	if (MAGIC.slice(0, bytes.length).some((byte, index) => bytes[index] !== byte)) throw new Trouble("foreign");
	if (bytes.length < HEADER_SIZE) throw new Trouble("cutOff");

	const header = new DataView(bytes.buffer, bytes.byteOffset, HEADER_SIZE);
	const pageSize = header.getUint16(16) === 1 ? 65_536 : header.getUint16(16);
	if (!Number.isInteger(Math.log2(pageSize))) throw new Trouble("damaged");
	if (bytes.length < pageSize * header.getUint32(28)) throw new Trouble("cutOff");
	if (header.getUint32(56) !== UTF_8) throw new Trouble("foreign");
	return header.getInt32(60);
}

/** Marks the file as one without a write-ahead log, which is the only kind that opens in memory or read-only. */
export function markWithoutLog<Bytes extends Uint8Array>(bytes: Bytes): Bytes {
	return bytes.fill(1, 18, 20);
}
