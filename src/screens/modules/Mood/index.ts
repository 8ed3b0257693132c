export { useMoodColors } from "./colors";
export { default as AverageLine } from "./components/AverageLine";
export { default as DayHeading } from "./components/DayHeading";
export { default as DraftLinks } from "./components/DraftLinks";
export { default as MoodCard } from "./components/MoodCard";
export { default as MoodEntries, MoodNotes, MoodRows, useListedMoodDay } from "./components/MoodEntries";
export { default as MoodFace } from "./components/MoodFace";
export { default as MoodLine } from "./components/MoodLine";
export { default as MoodRow } from "./components/MoodRow";
export { default as MoodScale } from "./components/MoodScale";
export { default as QuickMood } from "./components/QuickMood";
export { allMoods, DAILY_MOODS, HAS_MOODS, momentsBetween, moodTable, notesBetween, scoresBetween } from "./database";
export {
	addImport,
	countEditedSince,
	LAST_IMPORT,
	loadKnownMoods,
	takeBackImport,
	type KnownMood,
	type KnownMoods,
} from "./imports";
export { onNewMood } from "./newMoods";
export { default as MoodEditor } from "./screens/MoodEditor";
export { default as MoodTagEditor } from "./screens/MoodTagEditor";
export { default as MoodTags } from "./screens/MoodTags";
export { moodsMatching, type MoodFilter } from "./search";
export { loadMoodTags, useMoodTags } from "./tags";
export type { MoodEntry, MoodMoment, MoodScore, MoodTag } from "./types";
export { useMoodAverage } from "./useMoodAverage";
export { dailyAverage, nearestScore, type DailyAverage } from "./utils/average";
export { tagNamesOf } from "./utils/tags";
export { describeAverage, describeMood, faceOf, FACES, MOOD_SCORES, moodWord, showMean } from "./wording";
