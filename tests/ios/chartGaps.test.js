import { render, screen } from "@testing-library/react-native";
import TrendLine, { PLOT_HEIGHT } from "@/components/chart/TrendLine";
import { settle } from "../support/iosUser";

const SCORES = [1, 4, 2.5, 5, 3, 1, 4.25];
const COLUMN = 40;
const PATTERNS = Array.from({ length: 127 }, (_, bits) =>
	SCORES.map((score, day) => ((bits + 1) & (1 << day) ? score : undefined)),
);

const nodesOf = (name) => screen.container.queryAll(({ type }) => type === name);
const dayAt = (x) => Math.round((x / COLUMN - 0.5) * 100) / 100;

/** The points and the visible strokes that reach the native SVG views, as days and scores. */
async function draw(values, joinsGaps) {
	await render(<TrendLine values={values} axis={{ min: 1, max: 5 }} columnWidth={COLUMN} joinsGaps={joinsGaps} />);
	await settle();
	const scoreAt = (y) => Math.round((5 - ((y - 10) / PLOT_HEIGHT) * 4) * 100) / 100;
	const points = nodesOf("RNSVGCircle").map(({ props }) => [dayAt(props.cx), scoreAt(props.cy)]);
	const strokes = nodesOf("RNSVGPath")
		.filter(({ props }) => props.stroke?.payload)
		.flatMap(({ props }) => {
			const corners = [...props.d.matchAll(/([ML]) ?([\d.]+) ([\d.-]+)/g)].map(([, pen, x, y]) => ({
				pen,
				at: [dayAt(x), scoreAt(y)],
			}));
			return corners.flatMap(({ pen, at }, index) =>
				pen === "L" && corners[index - 1].at[0] !== at[0] ? [[corners[index - 1].at, at]] : [],
			);
		});
	await screen.unmount();
	return {
		points,
		strokes: [...new Map(strokes.map((stroke) => [stroke[0][0], stroke])).values()].sort((a, b) => a[0][0] - b[0][0]),
	};
}

const loggedOf = (values) => values.flatMap((score, day) => (score === undefined ? [] : [[day, score]]));

test("in every 7-day pattern each logged day is a point, and only neighbouring days are joined", async () => {
	for (const values of PATTERNS) {
		const points = loggedOf(values);
		const strokes = points.flatMap((point, index) =>
			points[index + 1]?.[0] === point[0] + 1 ? [[point, points[index + 1]]] : [],
		);
		expect({ values, ...(await draw(values, false)) }).toEqual({ values, points, strokes });
	}
});

test("weight's line runs straight from its first real point to its last, and adds no point", async () => {
	for (const values of PATTERNS) {
		const logged = loggedOf(values);
		const { points, strokes } = await draw(values, true);
		expect({ values, points, days: strokes.length }).toEqual({
			values,
			points: logged,
			days: logged.at(-1)[0] - logged[0][0],
		});
		for (const [day, score] of strokes.flat()) {
			const [from, to] = [logged.findLast(([other]) => other <= day), logged.find(([other]) => other >= day)];
			expect(score).toBeCloseTo(
				from === to ? from[1] : from[1] + ((to[1] - from[1]) * (day - from[0])) / (to[0] - from[0]),
				1,
			);
		}
	}
});
