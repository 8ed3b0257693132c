import { showDay, showDayHeading, showDayRange, showNumber, t } from "@/i18n";
import { deviceLocale } from "@/i18n/deviceLocale";
import { showDates } from "@/screens/backup/wording";
import { scaleOf } from "@/screens/daily/scales";
import { describeMood, MOOD_SCORES, moodWord } from "@/screens/modules/Mood";
import { PATTERN_DAYS } from "@/screens/moodJournal/utils/patterns";
import { figuresOf, headlineOf, showDays } from "@/screens/moodJournal/wording";
import { groupedBy } from "@/utils/groupedBy";
import { moodChart, weekStrips, type Strip } from "./charts";
import type { ReportFigures, Week } from "./figures";
import { stylesFor } from "./styles";
import { Html, markup } from "./utils/html";
import type { Paper } from "./utils/paper";

/** Ninety days touch this many weeks, which is as many rows as the first page holds. */
const MOST_ROWS = 14;

const section = (title: string, contents: Html): Html => markup`<section><h2>${title}</h2>${contents}</section>`;

type WeekColumn = { name: "mood" | "sleep" | "activity"; title: string; show: (value: number) => string };

/** What is not tracked has no figures, and so no column. */
function weekColumns({ weeks, settings }: ReportFigures): WeekColumn[] {
	return (["mood", "sleep", "activity"] as const)
		.filter((name) => weeks.some((week) => week[name] !== undefined))
		.map((name) => ({ name, title: t(`report.weekly.${name}`), show: scaleOf(name, settings.units).show }));
}

function weekTable(weeks: Week[], columns: WeekColumn[]): Html {
	const headings = [t("goals.week"), t("report.daysWithMood"), ...columns.map(({ title }) => title)];
	const rows = weeks.map((week) => [
		week.first === week.last ? showDay(week.first, "short") : showDayRange(week.first, week.last, week.last),
		showNumber(week.daysLogged),
		...columns.map(({ name, show }) => (week[name] === undefined ? "–" : show(week[name]))),
	]);
	return markup`<table class="weeks"><tr>${headings.map((heading) => markup`<th>${heading}</th>`)}</tr>
		${rows.map((cells) => markup`<tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`)}</table>`;
}

function byWeek(figures: ReportFigures): Html {
	const { weeks } = figures;
	const columns = weekColumns(figures);
	if (weeks.length <= MOST_ROWS) return weekTable(weeks, columns);

	const strips = columns.map(({ name, title, show }): Strip => {
		const values = weeks.map((week) => week[name]);
		const most = Math.max(0, ...values.map((value) => value ?? 0));
		const [lowest, highest] = name === "mood" ? [10, 50] : [0, Math.ceil(most / 60) * 60];
		return { title, values, lowest, highest, show };
	});
	return weekStrips(
		strips,
		weeks.map(({ first }) => first),
	);
}

function spread({ scores }: ReportFigures): Html {
	const rows = [...MOOD_SCORES].reverse().map((score) => {
		const count = scores.filter((other) => other === score).length;
		const width = ((100 * count) / scores.length).toFixed(1);
		return markup`<tr><td>${score} ${moodWord(score)}</td><td class="share"><div style="width: ${width}%"></div></td><td>${t("mood.entries", { count })}</td></tr>`;
	});
	return markup`<table>${rows}</table>`;
}

function tagList({ tags }: ReportFigures): Html {
	const rows = tags.map(({ name, dayCount }) => markup`<tr><td>${name}</td><td>${showDays(dayCount)}</td></tr>`);
	return tags.length > 0 ? markup`<table class="names">${rows}</table>` : markup`<p>${t("report.noTags")}</p>`;
}

function patternList({ patterns, days }: ReportFigures): Html {
	const found = patterns.map(
		(pattern) => markup`<p><b>${headlineOf(pattern)}.</b> ${t("report.finding", figuresOf(pattern))}</p>`,
	);
	const basis = days.length > PATTERN_DAYS && t("report.patternDays", { days: PATTERN_DAYS });
	return markup`${found.length > 0 ? found : markup`<p>${t("report.noPatterns")}</p>`}<p><small>${found.length > 0 && t("report.patternCaution")} ${basis}</small></p>`;
}

function notePages(notes: NonNullable<ReportFigures["notes"]>): Html {
	const days = [...groupedBy(notes, ({ date }) => date)].map(([date, entries]) => {
		const drawn = entries.map(
			(entry) =>
				markup`<p><small>${[describeMood(entry), ...entry.tagNames].join(" · ")}</small></p><p class="note">${entry.note}</p>`,
		);
		return markup`<h3>${showDayHeading(date, "full", "0000-01-01")}</h3>${drawn}`;
	});
	return markup`<section class="notes"><h2>${t("form.notes")}</h2>${days}</section>`;
}

/** The whole report. Its policy forbids every script and every load, whatever its text holds. */
export function reportPage(figures: ReportFigures, paper: Paper): string {
	const { days, mood, scores, notes, settings } = figures;
	const headline = [
		[t("week.tally", { done: mood.daysLogged, of: days.length }), t("journal.daysLogged")],
		[scaleOf("mood", settings.units).show(mood.average ?? 0), t("report.average")],
		[showNumber(scores.length), t("report.entries")],
	];

	return markup`<!doctype html><html lang="${deviceLocale().language}"><head><meta charset="utf-8">
		<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
		<title>${t("report.title")}</title><style>${stylesFor(paper)}</style></head><body>
		<header><h1>${t("report.title")}</h1><b>${showDates(figures)}</b></header>
		<p>${t("report.disclaimer")}</p>
		<div class="figures">${headline.map(([value, label]) => markup`<div><b>${value}</b> <small>${label}</small></div>`)}</div>
		${section(t("report.chart"), markup`${moodChart(days)}<small>${t("report.gaps")}</small>`)}
		<div class="columns">${section(t("report.spread"), spread(figures))}${section(t("report.tags"), tagList(figures))}</div>
		${section(t("report.byWeek"), byWeek(figures))}
		${section(t("journal.view.patterns"), patternList(figures))}
		${notes && notes.length > 0 && notePages(notes)}
		</body></html>`.markup;
}
