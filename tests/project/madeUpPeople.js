// Prints how many in 100 made-up people see a false link in Patterns, and how many each true one.
import { compareHabits } from "@/screens/moodJournal/utils/patterns";
import { dayWith } from "../support/journalDay";

const PEOPLE = Number(process.env.PEOPLE ?? 2000);
const SEED = Number(process.env.SEED ?? 50_000_000);
const [way, dayCount, links, tagCount = 6] = JSON.parse(process.argv[2]);
const TAGS = Array.from({ length: tagCount }, (_, index) => "abcdef"[index] ?? `tag ${index}`).map((id) => ({
	id,
	name: id,
}));
/** How much of a day's mood is left on the next, and how often a habit simply goes on as it was. */
const LIKENESS = Number(process.env.LIKENESS ?? 0.5);

function generator(seed) {
	let state = Math.imul(seed, 0x9e3779b1);
	return () => {
		state = (state + 0x6d2b79f5) | 0;
		let mixed = Math.imul(state ^ (state >>> 15), state | 1);
		mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
		return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
	};
}

const HABITS = ["sleep", "activity", "water", "fast", "tasks", ...TAGS.map(({ id }) => id)];
const SHARES = [0.35, 0.45, 0.5, 0.35, 0.5, ...TAGS.map((_, index) => (index < 6 ? 0.25 : 0.05 + 0.02 * (index % 10)))];
const apart = (draws) => draws.map((draw, habit) => draw < SHARES[habit]);
const oneTagOf = (count) => (draws) =>
	apart(draws).map((held, habit) => (habit < 5 ? held : habit - 5 === Math.floor(draws[5] * count)));

/** How a day's habits follow from its draws. In "together", activity and a tag go by the night on six days in ten. */
const WAYS = {
	apart,
	"one tag of three": oneTagOf(3),
	"one tag of four": oneTagOf(4),
	together: (draws, random) =>
		apart(draws).map((held, habit, all) =>
			[1, 5].includes(habit) && random() < 0.6 ? all[0] === (habit === 5) : held,
		),
};

/** `links` says by how much each habit moves this person's mood. Nothing else has any bearing on it. */
function lifeOf(seed, dayCount, way, links) {
	const random = generator(seed);
	const normal = () => Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
	let draws = HABITS.map(random);
	let level = 0.6 * normal();
	return Array.from({ length: dayCount }, (_, index) => {
		level = LIKENESS * level + Math.sqrt(1 - LIKENESS ** 2) * 0.6 * normal();
		draws = draws.map((draw) => (random() < LIKENESS ? draw : random()));
		const habits = WAYS[way](draws, random);
		const [isShort, isActive, hasDrunk, hasFasted, isDone, ...tagged] = habits;
		const moved = HABITS.reduce((total, id, habit) => total + (links[id] ?? 0) * (habits[habit] - SHARES[habit]), 0);
		const score = () => Math.round(3.3 + moved + level + 0.5 * normal());
		const length = random() < 0.15 ? 0 : 1 + Math.floor(random() * 4);
		const scores = Array.from({ length }, () => Math.min(Math.max(score(), 1), 5));
		return dayWith(index + (seed % 7), scores, {
			sleep: { minutes: isShort ? 330 : 470 },
			activity: { minutes: isActive ? 40 : 10 },
			water: { amount: hasDrunk ? 2000 : 1000, goal: 2000 },
			fasts: [{ isCompleted: hasFasted }],
			tasks: { due: 1, done: Number(isDone) },
			tagIds: TAGS.filter((_tag, tag) => tagged[tag]).map(({ id }) => id),
		});
	});
}

const seen = Array.from({ length: PEOPLE }, (_, person) =>
	compareHabits(lifeOf(SEED + dayCount * 100_000 + person, dayCount, way, links), TAGS).flatMap(({ habit, verdict }) =>
		verdict === "clear" ? habit.id : [],
	),
);
const percentWhoSee = (isWanted) => (100 * seen.filter((ids) => ids.some(isWanted)).length) / PEOPLE;
const falsely = percentWhoSee((id) => !links[id]);
const found = Object.keys(links).map((link) => percentWhoSee((id) => id === link));
console.log(JSON.stringify({ falsely, found }));
