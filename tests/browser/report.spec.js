import fs from "node:fs";
import { expect } from "@playwright/test";
import { download } from "../support/browserFiles";
import { test } from "../support/browserUser";
import { tapAll } from "../support/journey";
import { dayFrom, mood, TODAY } from "../support/rows";
import { sampleLife } from "../support/sampleLife";

/** A life with gaps, long tags and two patterns, which is as much as a first page gets. */
function fullLife(dayCount) {
	const { sleepEntries, activityEntries, moodEntries } = sampleLife(TODAY, dayCount, 11);
	const moodTags = Array.from({ length: 9 }, (_, index) => ({
		id: `tag-${index}`,
		name: `Long walks by the river, no. ${index}`,
	}));
	const isShort = new Set(sleepEntries.flatMap(({ date, durationMin }) => (durationMin <= 420 ? date : [])));
	const isActive = new Set(activityEntries.flatMap(({ date, minutes }) => (minutes >= 30 ? date : [])));
	const entries = moodEntries
		.filter(({ date }) => !/(1[347]|29)$/.test(date))
		.map((entry, index) => ({
			...entry,
			score: 1 + 2 * !isShort.has(entry.date) + isActive.has(entry.date) + (index % 2),
			tagIds: JSON.stringify([`tag-${(index * index) % 23}`]),
		}));
	return { moodTags, moodEntries: entries, sleepEntries, activityEntries };
}

const REPORTS = {
	"a thin month": [
		{ moodEntries: [mood(TODAY, 2, "Tired"), mood(dayFrom(TODAY, -9), 4), mood(dayFrom(TODAY, -10), 3)] },
		"30",
	],
	"a full month": [fullLife(30), "30"],
	"90 days": [fullLife(90), "90"],
	"a year": [fullLife(365), "custom"],
};

for (const [locale, width] of [
	["en-US", 612],
	["pt-BR", 595],
]) {
	test.describe(locale, () => {
		test.use({ locale });

		test("each report is one page of the region's paper, and its notes follow on others", async ({
			launch,
			browser,
		}) => {
			const printer = await (
				await browser.newContext({ isMobile: false, viewport: { width: 800, height: 900 } })
			).newPage();

			async function print(page, name) {
				await page.waitForTimeout(450);
				const [file] = await download(page, "save-report");
				await printer.setContent(fs.readFileSync(file, "utf8"));
				const path =
					process.env.SCREENSHOTS && `${process.env.SCREENSHOTS}/report-${locale}-${name.replaceAll(" ", "-")}.pdf`;
				return (await printer.pdf({ preferCSSPageSize: true, path })).toString("latin1");
			}
			const pagesOf = (pdf) => pdf.match(/\/Type \/Page\b/g).length;

			for (const [name, [records, range]] of Object.entries(REPORTS)) {
				const user = await launch({ records });
				await tapAll(user, "tab-health", "open-mood-history", "open-report", `field-range-${range}`);
				if (range === "custom") await user.type("field-from", dayFrom(TODAY, -364));
				const pdf = await print(user.page, name);
				expect([name, pagesOf(pdf), Math.round(Number(pdf.match(/MediaBox \[0 0 (\S+)/)[1]))]).toEqual([
					name,
					1,
					width,
				]);

				await user.toggle("field-withNotes");
				expect(pagesOf(await print(user.page, `${name} with notes`))).toBeGreaterThan(1);
				await tapAll(user, "back", "back", "tab-today");
			}
		});
	});
}
