import { useEffect, useMemo, useState } from "react";
import { ActionButton, AppText, Card, Page, ProgressBar, Stack } from "@/components";
import { attempt, useRouter } from "@/hooks";
import { t } from "@/i18n";
import { showDates } from "@/screens/backup/wording";
import type { KnownMoods } from "@/screens/modules/Mood";
import { importMoods, settle, usePickedFile } from "./actions";
import FileQuestions from "./components/FileQuestions";
import ImportPreview from "./components/ImportPreview";
import LeftOutLines from "./components/LeftOutLines";
import UnknownWords from "./components/UnknownWords";
import type { Answers, MoodFile } from "./types";
import { planImport, type ImportPlan, type Settled } from "./utils/planImport";

function Figures({ plan: { fresh, knownCount, leftOut } }: { plan: ImportPlan }) {
	const dates = showDates({ first: fresh[0]?.date ?? null, last: fresh.at(-1)?.date ?? null });

	return (
		<Stack accessible gap="hair" testID="import-summary">
			<AppText kind="statValue">
				{fresh.length > 0 ? t("moodImport.fresh", { count: fresh.length }) : t("moodImport.nothingNew")}
			</AppText>
			{dates !== "" && <AppText kind="secondary">{dates}</AppText>}
			{knownCount > 0 && (
				<AppText kind="secondary" tone="muted">
					{t("moodImport.known", { count: knownCount })}
				</AppText>
			)}
			{leftOut.length > 0 && (
				<AppText kind="secondary" tone="muted">
					{t("moodImport.leftOutCount", { count: leftOut.length })}
				</AppText>
			)}
		</Stack>
	);
}

function Import({ file, known }: { file: MoodFile; known: KnownMoods }) {
	const router = useRouter();
	const [answers, setAnswers] = useState<Answers>({ faces: new Map() });
	const [percent, setPercent] = useState<number>();
	const settled = useMemo(() => settle(file, answers), [file, answers]);
	const plan = useMemo(() => settled && planImport(file, settled, known), [file, settled, known]);
	const change = (part: Partial<Answers>): void => setAnswers((before) => ({ ...before, ...part }));
	const isAnswered = settled && plan?.words.every(({ key }) => answers.faces.has(key));

	async function confirm(answered: Settled): Promise<void> {
		setPercent(0);
		const isWritten = await attempt(() =>
			importMoods(file, answered, (fraction) => setPercent(Math.floor(fraction * 100))),
		);
		if (!isWritten) setPercent(undefined);
		else if (router.isFocused()) router.goBack();
	}

	return (
		<Page>
			<FileQuestions file={file} answers={answers} onChange={change} />
			<UnknownWords
				words={plan?.words ?? []}
				faces={answers.faces}
				onPick={(key, score) => change({ faces: new Map(answers.faces).set(key, score) })}
			/>
			{plan && isAnswered ? (
				<>
					<Card>
						<Figures plan={plan} />
						{percent !== undefined && <ProgressBar percent={percent} label={t("backup.import.title")} />}
						{plan.fresh.length > 0 && (
							<ActionButton
								look="filled"
								label={t("moodImport.confirm")}
								disabled={percent !== undefined}
								onPress={() => confirm(settled)}
								testID="import-confirm"
							/>
						)}
					</Card>
					<LeftOutLines lines={plan.leftOut} columns={file.unread} />
					<ImportPreview plan={plan} tags={known.tags} now={settled.now} />
				</>
			) : (
				<AppText kind="secondary" tone="muted" centered testID="import-waiting">
					{t("moodImport.waiting")}
				</AppText>
			)}
		</Page>
	);
}

/** Nothing is written before its button is tapped. */
export default function ImportScreen() {
	// It takes the file over, so that nothing of it outlasts the screen.
	const [picked] = useState(() => usePickedFile.getState().picked);
	useEffect(() => usePickedFile.setState({ picked: undefined }), []);
	return picked && <Import {...picked} />;
}
