import { datesOf } from "./plainDates";
import { dayFrom } from "./rows";

export const HORIZON = "2027-10-01";

const lapses = ({ repeat }) => ["daily", "3 day", "weekdays", "2 week 24"].includes(repeat);
const byDue = (a, b) => (a.due + a.date).localeCompare(b.due + b.date);

/** A repeating task as the plain list of all its occurrences. Each is open, done, missed, unseen or skipped. */
export class TaskModel {
	constructor(today, title, repeat, start) {
		Object.assign(this, { today, items: [], replaced: [] });
		this.schedule(title, repeat, start);
		this.passTo(today);
	}

	schedule(title, repeat, start, first = { left: [] }) {
		const rule = (this.rule = { repeat, start, dates: datesOf(repeat, start, HORIZON) });
		const [date, ...later] = rule.dates;
		const others = this.items.filter((item) => item !== first);
		const free = later.filter((each) => !others.some((item) => item.date === each));
		Object.assign(first, { title, rule, date, due: date, state: "open", isSeen: true });
		this.items = [
			...others,
			first,
			...free.map((each) => ({ title, rule, date: each, due: each, state: "open", left: [] })),
		];
	}

	open = () => this.items.filter(({ state, rule }) => state === "open" && rule).sort(byDue);

	hasLapsed = ({ rule, date, due }) =>
		lapses(rule) && rule.dates.some((next) => next > date && next > due && next <= this.today);

	/** The rows of Plan's open lists, each with the occurrences that it stands for. */
	rows() {
		const open = this.open();
		const due = open.filter((item) => item.due <= this.today);
		const ahead = open.filter((item, index) => item.due > this.today && (index === 0 || item.due !== item.date));
		const single = this.items.filter(({ state, rule }) => state === "open" && !rule);
		const folded = lapses(this.rule) || due.length === 0 ? due.map((item) => [item]) : [due];
		return [...folded, ...[...ahead, ...single].map((item) => [item])];
	}

	passTo(today) {
		this.today = today;
		for (const item of this.items) {
			if (item.due >= today && ["missed", "unseen"].includes(item.state)) item.state = "open";
		}
		for (const item of this.open()
			.filter(({ due }) => due < today)
			.filter(this.hasLapsed))
			item.state = item.isSeen ? "missed" : "unseen";
		const listed = this.rows().flat();
		for (const item of this.open()) item.isSeen = listed.includes(item);
	}

	countedOn(day) {
		const isThere = ({ state, due }) => due === day && !["skipped", "unseen"].includes(state);
		return [...this.items, ...this.replaced].filter((item) => isThere(item) || item.left.includes(day));
	}

	/** Without those that were moved on. */
	listedOn(day) {
		const isShown = ({ state }) => state !== "skipped" && (state !== "unseen" || day === dayFrom(this.today, -1));
		return this.items.filter((item) => item.due === day && isShown(item));
	}

	untick(item) {
		const { rule } = item;
		const { title } = this.open().at(-1);
		Object.assign(item, { state: rule && this.hasLapsed(item) ? "missed" : "open", isSeen: true });
		if (item.state === "open" && (rule?.repeat !== this.rule.repeat || rule.start !== this.rule.start))
			item.rule = null;
		if (item.rule && item.due === item.date && item.due > this.today) item.title = title;
	}

	moveOne(item, due) {
		if (item.due < this.today && item.due !== due) item.left.push(item.due);
		Object.assign(item, { due, left: item.left.filter((day) => day !== due) });
	}

	moveLater(item, start, repeat) {
		this.moveOne(item, datesOf(repeat, start, HORIZON)[0]);
		const isReplaced = (other) =>
			other.state === "unseen" ||
			(other.state === "open" && other.rule && other.due === other.date && other.due > this.today);
		this.replaced.push(
			...this.items
				.filter((other) => other !== item && isReplaced(other) && other.left.length > 0)
				.map(({ left }) => ({ left })),
		);
		this.items = this.items.filter((other) => !isReplaced(other));
		this.schedule(item.title, repeat, start, item);
		for (const other of this.open()) other.rule = this.rule;
	}
}
