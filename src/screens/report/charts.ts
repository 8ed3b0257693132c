import { showDay, t } from "@/i18n";
import type { DayFacts } from "@/screens/daily/utils/facts";
import { MOOD_SCORES, moodWord } from "@/screens/modules/Mood";
import type { Day } from "@/types/time";
import { daysBetween } from "@/utils/days";
import { rounded } from "@/utils/fraction";
import { Html, markup } from "./utils/html";

const WIDTH = 660;
const LEFT = 84;
const RIGHT = 26;
const PLOT_WIDTH = WIDTH - LEFT - RIGHT;
const MOST_DATES = 6;

const round = (value: number): number => Math.round(value * 10) / 10;

const svg = (height: number, label: string, contents: Html): Html =>
	markup`<svg viewBox="0 0 ${WIDTH} ${height}" role="img" aria-label="${label}">${contents}</svg>`;

const rule = (y: number, label: string): Html =>
	markup`<path class="rule" d="M${LEFT} ${y}h${PLOT_WIDTH}"/><text x="${LEFT - 8}" y="${y + 3.5}" text-anchor="end">${label}</text>`;

const middleOf = (index: number, count: number): number => round(LEFT + (PLOT_WIDTH * (index + 0.5)) / count);

function dateMarks(days: Day[], y: number): Html[] {
	const count = Math.min(days.length, MOST_DATES);
	const namesMonths = days.length > 0 && daysBetween(days[0] as Day, days.at(-1) as Day) > 180;

	return Array.from({ length: count }, (_, mark) => {
		const index = Math.round((mark * (days.length - 1)) / Math.max(count - 1, 1));
		const [day, x] = [days[index] as Day, middleOf(index, days.length)];
		const label = showDay(day, namesMonths ? "monthInBrief" : "short");
		return markup`<path class="rule" d="M${x} ${y}v4"/><text x="${x}" y="${y + 15}" text-anchor="middle">${label}</text>`;
	});
}

/** Each day's average on the fixed axis. A day without entries keeps its place and breaks the line. */
export function moodChart(days: DayFacts[]): Html {
	const yOf = (score: number): number => round(8 + (5 - score) * 30);
	const points = days.map(
		({ mood }, index) => mood && { x: middleOf(index, days.length), y: yOf(rounded(mood.mean, 2)) },
	);
	const line = points
		.map((point, index) => (point ? `${points[index - 1] ? "L" : "M"}${point.x} ${point.y}` : ""))
		.join("");
	const isCrowded = days.length > 120;
	const dots = points.map((point, index) => {
		const isAlone = !points[index - 1] && !points[index + 1];
		return (
			point && (!isCrowded || isAlone) && markup`<circle cx="${point.x}" cy="${point.y}" r="${isCrowded ? 1.2 : 2.4}"/>`
		);
	});

	return svg(
		152,
		t("report.chart"),
		markup`${MOOD_SCORES.map((score) => rule(yOf(score), `${moodWord(score)} ${score}`))}
		<path class="line" stroke-width="${isCrowded ? 0.7 : 1.3}" d="${line}"/>${dots}${dateMarks(
			days.map(({ date }) => date),
			yOf(1) + 3,
		)}`,
	);
}

/** One figure of each week, as bars from `lowest` to `highest`. */
export type Strip = {
	title: string;
	values: (number | undefined)[];
	lowest: number;
	highest: number;
	show: (value: number) => string;
};

/** Strips over one another on the same weeks, for when there are too many for a table. */
export function weekStrips(strips: Strip[], weeks: Day[]): Html {
	const [height, step] = [46, 74];
	const width = PLOT_WIDTH / weeks.length;

	const drawn = strips.map(({ title, values, lowest, highest, show }, row) => {
		const foot = 18 + row * step + height;
		// The least value still shows, unlike a week without one.
		const heightOf = (value: number): number => round(Math.max((height * (value - lowest)) / (highest - lowest), 1));
		const bars = values.map((value, index) =>
			value === undefined ? "" : `M${middleOf(index, weeks.length)} ${foot}v${-heightOf(value)}`,
		);
		return markup`<text class="strip" x="${LEFT}" y="${foot - height - 6}">${title}</text>${rule(foot - height, show(highest))}${rule(foot, show(lowest))}
			<path class="bars" stroke-width="${(width * 0.7).toFixed(2)}" d="${bars.join("")}"/>`;
	});
	const foot = strips.length * step - 10;
	return svg(foot + 22, t("report.byWeek"), markup`${drawn}${dateMarks(weeks, foot)}`);
}
