// Short ways to write stored rows. Times are in São Paulo, the zone that tests run in unless they name another.

export const stamp = (day, time) => `${day}T${time}:00.000-03:00`;

export const dayFrom = (day, count) => new Date(Date.parse(day) + count * 86_400_000).toISOString().slice(0, 10);

export const TODAY = "2027-01-06";
export const SIXTEEN_EIGHT = "00000000-0000-4000-8000-000000001608";
export const CATEGORIES = [1, 2, 3, 4].map((number) => `00000000-0000-4000-8000-00000000c00${number}`);

export const mood = (date, score, note = null, time = "09:00") => ({ date, at: stamp(date, time), score, note });

export const water = (date, ml, time = "09:00") => ({ date, at: stamp(date, time), ml });

export const activity = (date, minutes, steps = null) => ({ date, type: "walk", minutes, steps });

export function sleep(date, durationMin) {
	const bedtime = new Date(Date.parse(`${date}T07:00Z`) - durationMin * 60_000).toISOString().replace("Z", "-03:00");
	return { date, bedtime, wakeTime: stamp(date, "07:00"), quality: 4, durationMin };
}

export function task(title, dueDate, more = {}) {
	const createdAt = stamp("2027-01-01", "08:00");
	return { title, dueDate, priority: "medium", done: more.doneAt ? 1 : 0, createdAt, updatedAt: createdAt, ...more };
}

export const wallsOf = (start, end) => ({
	firstDay: start.slice(0, 10),
	startTime: start.slice(11, 16),
	endTime: end.slice(11, 16),
	nights: (Date.parse(end.slice(0, 10)) - Date.parse(start.slice(0, 10))) / 86_400_000,
});

export const event = (title, start, end, more = {}) => ({
	title,
	start,
	end,
	...wallsOf(start, end),
	allDay: 0,
	repeat: "none",
	zone: "America/Sao_Paulo",
	...more,
});

export const fast = (start, end, status = end ? "completed" : "active") => ({
	protocolId: SIXTEEN_EIGHT,
	protocolName: "16:8",
	targetHours: 16,
	start,
	end,
	status,
});

export const reminder = (title, time, more = {}) => ({
	title,
	time,
	repeat: "daily",
	weekdays: "[]",
	categoryId: CATEGORIES[0],
	enabled: 1,
	notificationIds: "[]",
	...more,
});
