import { createQueue } from "./queue";

test("sharing jobs run side by side, but never beside an ordinary one, whatever fails", async () => {
	const queue = createQueue();
	const log = [];
	const job = (name, milliseconds) => async () => {
		log.push(`${name} starts`);
		await new Promise((resolve) => setTimeout(resolve, milliseconds));
		log.push(`${name} ends`);
		throw new Error(name);
	};
	const all = Promise.allSettled([
		queue(job("write", 10)),
		queue.sharing(job("slow read", 30)),
		queue.sharing(job("quick read", 10)),
		queue(job("next write", 10)),
		queue.sharing(job("later read", 10)),
	]);
	await jest.runAllTimersAsync();
	await all;
	expect(log.join(", ")).toBe(
		"write starts, write ends, slow read starts, quick read starts, quick read ends, slow read ends, " +
			"next write starts, next write ends, later read starts, later read ends",
	);
});
