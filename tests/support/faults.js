const faults = [];
let expected = [];

/** Declares that this test makes the app report errors that match. Any other reported error fails the test. */
export function expectFaults(...patterns) {
	expected.push(...patterns);
}

export function failOnFaults() {
	console.error = (...parts) => faults.push(parts.map((part) => part?.stack ?? String(part)).join(" "));
	afterEach(() => {
		const unexpected = faults.splice(0).filter((fault) => !expected.some((pattern) => pattern.test(fault)));
		expected = [];
		expect(unexpected).toEqual([]);
	});
}
