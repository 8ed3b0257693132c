import { dump } from "./databaseFile";
import { expectFaults } from "./faults";
import { launch, one } from "./iosUser";
import { tapAll } from "./journey";
import { sqlite } from "./nodeSqlite";
import { tourRecords } from "./tour";

export const FAILED = "Couldn't save, try again";

const IS_WRITE = /^\s*(INSERT|UPDATE|DELETE|REPLACE|COMMIT)/;

/**
 * Fails a write at each of its statements in turn, until it has none left to fail at and goes through.
 * `writes` maps a name to the taps that lead to it, what is typed, the taps that write, and records beyond the tour's.
 */
export function testFailedWrites(writes) {
	test.each(Object.entries(writes))(
		"a failure at any statement shows the toast, keeps the form and changes nothing: %s",
		async (_, [way, fields, write, records]) => {
			expectFaults(/disk I\/O error/);
			const user = await launch({ records: { ...tourRecords(), ...records } });
			await tapAll(user, ...way);
			for (const [field, value] of Object.entries(fields)) await user.type(`field-${field}`, value);
			// Lets a draft be written first.
			await user.wait(1500);
			const before = dump(sqlite.database);

			for (let passing = 0; ; passing++) {
				let left = passing;
				let isWritten = false;
				sqlite.beforeStatement = (sql) => {
					// The scheduler's own write follows the user's.
					isWritten ||= /SET notificationIds = \?/.test(sql);
					if (isWritten || !IS_WRITE.test(sql)) return;
					if (left-- === 0) throw new Error("disk I/O error");
					isWritten = sql === "COMMIT";
				};
				await tapAll(user, ...write);
				if (left >= 0 || JSON.stringify(dump(sqlite.database)) !== JSON.stringify(before)) {
					expect({ failed: left < 0, statements: passing > 0 }).toEqual({ failed: false, statements: true });
					break;
				}
				expect(one("toast", FAILED)).toBeDefined();
				for (const [field, value] of Object.entries(fields)) await user.holds(`field-${field}`, value);
			}
			expect(dump(sqlite.database)).not.toEqual(before);
		},
	);
}
