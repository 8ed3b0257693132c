import { JOURNEYS } from "../support/allJourneys";
import { launch } from "../support/iosUser";

describe.each(Object.entries(JOURNEYS))("%s", (_, journeys) => {
	for (const { name, options, run } of journeys) test(name, async () => run(await launch(options)));
});
