import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { chooseFile } from "../support/browserFiles";
import { test } from "../support/browserUser";
import { writeDatabase } from "../support/databaseFile";
import { tapAll } from "../support/journey";
import { repeating } from "../support/routineRows";
import { reminder, TODAY } from "../support/rows";
import { sampleLife } from "../support/sampleLife";
import { fullTourRecords, tour } from "../support/tour";

/** Text that runs off the screen or out of its box, or breaks inside a word. A row that scrolls sideways may pass the edge. */
function findClippedText() {
	const scrollsSideways = (node) =>
		node && (getComputedStyle(node).overflowX === "auto" || scrollsSideways(node.parentElement));
	const breaksAWord = ({ firstChild: text }) =>
		[...(text.data ?? "").matchAll(/\p{L}+/gu)].some(({ 0: word, index }) => {
			const range = new Range();
			range.setStart(text, index);
			range.setEnd(text, index + word.length);
			return range.getClientRects().length > 1;
		});
	return [...document.querySelectorAll("[dir=auto]")]
		.filter((node) => node.checkVisibility() && node.textContent && !scrollsSideways(node.parentElement))
		.filter((node) => {
			const { left, right } = node.getBoundingClientRect();
			return left < -1 || right > innerWidth + 1 || node.scrollWidth > node.clientWidth + 1 || breaksAWord(node);
		})
		.map((node) => node.textContent);
}

/** A chart's columns share its width, and the day stepper above it does the same job. A switch is the browser's own size. */
function findSmallTargets() {
	return [
		...document.querySelectorAll(
			"[role=button], [role=checkbox], [role=radio], [role=tab], button, input:not([role=switch])",
		),
	]
		.filter((node) => node.checkVisibility() && !/^trend-day-/.test(node.dataset.testid))
		.filter((node) => Math.min(node.offsetWidth, node.offsetHeight) < 44)
		.map((node) => `${node.dataset.testid} ${node.offsetWidth}×${node.offsetHeight}`);
}

/** A backup that adds, updates, joins, starts and leaves out something. */
function otherPhone(file) {
	const life = sampleLife(TODAY, 20, 3);
	life.reminders.push(reminder("Antibiotic", "09:00"), reminder("Spoiled", "09:00", { weekdays: "12" }));
	writeDatabase(file, {
		...life,
		tasks: [repeating("Water the ferns", TODAY, "2 week 13")],
		settings: [{ id: "settings", waterGoalMl: 2500 }],
	});
	return file;
}

const LOOKS = [
	{ name: "light-en", colorScheme: "light", locale: "en-US", width: 390, audits: true },
	{ name: "dark-pt", colorScheme: "dark", locale: "pt-BR", width: 320, textScale: 19 / 16, audits: true },
	{ name: "large-pt", colorScheme: "dark", locale: "pt-BR", width: 320, textScale: 3.5 },
	{ name: "large-en", colorScheme: "light", locale: "en-US", width: 375, textScale: 3.5 },
];

for (const { name, colorScheme, locale, width, textScale, audits } of LOOKS) {
	test.describe(name, () => {
		test.use({ colorScheme, locale, viewport: { width, height: width < 390 ? 667 : 844 }, reducedMotion: "reduce" });

		test(
			audits ? "axe finds no serious fault on any screen" : "the largest text is clipped on no screen",
			async ({ launch }, info) => {
				test.setTimeout(600_000);
				const user = await launch({ records: fullTourRecords(), textScale, deniesNotifications: !audits });
				const { page } = user;
				async function inspect(stop) {
					await page.waitForTimeout(250);
					if (process.env.SCREENSHOTS)
						await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}/${stop}.png` });
					expect.soft(await page.evaluate(findClippedText), stop).toEqual([]);
					expect.soft(await page.evaluate(findSmallTargets), stop).toEqual([]);
					if (!audits) return;
					const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
					const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
					expect
						.soft(
							serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
							stop,
						)
						.toEqual([]);
				}

				await tour(user, inspect);
				await tapAll(user, "back", "yes", "tab-today", "open-settings");
				await chooseFile(page, otherPhone(info.outputPath("backup")));
				await user.sees("restore-question");
				await inspect("restore-question");
				await user.answer("confirm");
				await expect(page.getByTestId("backup-outcome")).toBeInViewport();
				await inspect("restore-result");

				const moods =
					'Date,Time,Mood,Tags,Note,Weather\n03/04/2026,08:10,7,"praia, Work",Pão de queijo,sun\n05/04/2026,,Exausta,,,\n06/04/2026,,,,Rain,';
				await chooseFile(page, { name: "moods.csv", mimeType: "text/csv", buffer: Buffer.from(moods) }, "import-moods");
				await tapAll(user, "import-order-dayFirst", "import-scale-1-10");
				await inspect("import-questions");
				await user.tap("import-score-2");
				await page.getByTestId("import-tags").scrollIntoViewIfNeeded();
				await inspect("import-preview");
				await user.tap("import-confirm");
				await user.sees("take-back-import");
			},
		);
	});
}

test("on the narrowest iPhone, a month's last column is on the screen", async ({ launch, page }) => {
	await page.setViewportSize({ width: 320, height: 568 });
	const user = await launch({ records: fullTourRecords() });
	await tapAll(user, "tab-health", "open-mood-history");
	await expect
		.poll(() =>
			page
				.getByTestId("mood-day-2027-01-03")
				.boundingBox()
				.then(({ x, width }) => x + width),
		)
		.toBeLessThanOrEqual(320);
});
