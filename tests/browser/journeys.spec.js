import { JOURNEYS } from "../support/allJourneys";
import { test } from "../support/browserUser";
import { START } from "../support/start";

for (const [area, journeys] of Object.entries(JOURNEYS)) {
	for (const { name, options, run } of journeys) {
		test.describe(area, () => {
			test.use({ locale: options.locale ?? START.locale });
			test(name, async ({ launch }) => run(await launch(options)));
		});
	}
}
