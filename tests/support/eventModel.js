import { datesOf, daysApart, instantAt, wallAt } from "./plainDates";
import { dayFrom } from "./rows";

const HORIZON = "2027-08-01";

/** The start and the end that a rule gives to one of its days. */
const spanOf = ({ times: [start, end], zone }, day) => [
	instantAt(day, start, zone),
	instantAt(end > start ? day : dayFrom(day, 1), end, zone),
];

/**
 * A repeating event as the plain list of its occurrences. Each has the `rule` and the `day` that made it, and what was
 * done to it alone: its `own` title or span, or being deleted.
 */
export class EventModel {
	constructor(rule) {
		this.items = this.itemsOf(rule, rule.start);
	}

	itemsOf = (rule, first) =>
		datesOf(rule.repeat, rule.start, HORIZON)
			.filter((day) => day >= first)
			.map((day) => ({ rule, day, own: {} }));

	read = ({ rule, day, own }) => ({ title: rule?.title, span: rule && spanOf(rule, day), ...own });

	shown = () => this.items.filter(({ isDeleted }) => !isDeleted);

	changeOne(item, changes) {
		const usual = this.read({ ...item, own: {} });
		const all = { ...this.read(item), ...changes };
		item.own = Object.fromEntries(
			Object.entries(all).filter(([field, value]) => String(value) !== String(usual[field])),
		);
		item.isAlone = true;
	}

	/** Takes away all that was to start at an instant or later, and gives it. */
	cut(instant) {
		const later = this.items.filter(({ rule, day }) => rule && spanOf(rule, day)[0] >= instant);
		this.items = this.items.filter((item) => !later.includes(item));
		return later;
	}

	deleteLater(item) {
		this.endsBefore = this.read(item).span[0];
		this.cut(this.endsBefore);
	}

	/** Whether a last day, read in a zone, fits the list. */
	endsOn(lastDay, zone) {
		if (!lastDay || !this.endsBefore) return !lastDay && !this.endsBefore;
		const isWithin = ({ rule, day }) => !rule || wallAt(spanOf(rule, day)[0], zone)[0] <= lastDay;
		return this.shown().every(isWithin) && lastDay <= wallAt(this.endsBefore, zone)[0];
	}

	/** `first` is the new rule's first day, and `shownOn` the day that the occurrence was opened on. `lastDay` is one of `zone`. */
	replaceLater(item, rule, { first, shownOn = first, lastDay, zone }) {
		const start = first < shownOn ? instantAt(first, "00:00", rule.zone) : spanOf(rule, first)[0];
		const replaced = this.cut(Math.min(start, this.read(item).span[0]));
		const all = this.itemsOf(rule, first);
		const dayOf = (old, where = rule.zone) => wallAt(spanOf(old.rule, old.day)[0], where)[0];
		function counterpartOf(old) {
			const goesAlong = rule.repeat === item.rule.repeat && !/weekdays|24/.test(rule.repeat) && dayOf(old) >= shownOn;
			const distanceOf = ({ day }) => Math.abs(daysApart(dayOf(old), day) - daysApart(shownOn, first) - 0.1);
			const nearest = all.reduce((a, b) => (distanceOf(b) < distanceOf(a) ? b : a));
			return all.find(({ day }) => day === dayOf(old)) ?? (goesAlong ? nearest : undefined);
		}

		const final =
			lastDay && first !== shownOn && this.itemsOf(item.rule, item.day).findLast((old) => dayOf(old, zone) <= lastDay);
		const needed = (final && counterpartOf(final)) || all[0];
		const fresh = all.filter((each) => !lastDay || dayOf(each, zone) <= lastDay || each.day <= needed.day);
		if (lastDay)
			this.endsBefore = Math.max(instantAt(dayFrom(lastDay, 1), "00:00", zone), spanOf(rule, fresh.at(-1).day)[0]);

		const sameDayAs = (old) => fresh.find(({ day }) => day === dayOf(old));
		for (const twin of replaced.filter(({ isDeleted }) => isDeleted).map(sameDayAs))
			if (twin && twin !== fresh[0]) twin.isDeleted = true;

		const alone = replaced.filter(({ isAlone, isDeleted }) => isAlone && !isDeleted);
		for (const old of new Set([...alone.filter(sameDayAs), ...alone])) {
			const twin = counterpartOf(old);
			if (fresh.includes(twin) && !twin.isAlone && !(old.own.span && twin === fresh[0]))
				this.changeOne(Object.assign(twin, { isDeleted: false }), old.own);
			else if (old.own.title) this.items.push({ own: this.read(old), isAlone: true });
		}
		this.items.push(...fresh);
	}
}
