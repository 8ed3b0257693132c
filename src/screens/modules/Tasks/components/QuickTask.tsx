import { useRef, useState } from "react";
import { Keyboard, type TextInputInstance } from "react-native";
import { AppText, IconButton, InputBar, TabFoot } from "@/components";
import { newId } from "@/database";
import { attempt, speak } from "@/hooks";
import { t } from "@/i18n";
import { Problem } from "@/utils/problems";
import { isBlank } from "@/utils/readNumber";
import { NOTE_LIMIT, readText, TITLE_LIMIT } from "@/utils/readText";
import { dayOf, stampNow } from "@/utils/timestamps";
import { saveAndTell } from "../actions";
import type { TaskFilter } from "../types";
import { blankTask } from "../utils/draft";
import { startingDay } from "../utils/lists";

function addTask(title: string, list: TaskFilter): Promise<void | false> {
	const now = stampNow();
	const blank = blankTask(newId(), startingDay(list, dayOf(now)) ?? null, now);
	return saveAndTell({ ...blank, title }, blank, true);
}

/** Without a `list` it hides, and keeps its text. */
export default function QuickTask({ list }: { list: TaskFilter | undefined }) {
	const input = useRef<TextInputInstance>(null);
	const [text, setText] = useState("");
	const [refusal, setRefusal] = useState<string>();
	// A return can come before the render that its last key caused.
	const latest = useRef("");
	if (!list) return null;

	function change(typed: string): void {
		latest.current = typed;
		setText(typed);
		setRefusal(undefined);
	}

	function refuse({ code, figures }: Problem): void {
		const message = t(`problem.${code}`, { field: t("form.title"), ...figures });
		setRefusal(message);
		speak(message);
	}

	const submit = async (): Promise<void> => {
		if (isBlank(latest.current)) return;
		const title = readText(latest.current, TITLE_LIMIT);
		if (title instanceof Problem) return refuse(title);
		change("");
		input.current?.focus();
		if (await attempt(() => addTask(title, list))) return;
		change([latest.current, title].filter(Boolean).join("; "));
	};

	return (
		<TabFoot>
			<InputBar
				icon="add-circle-outline"
				ref={input}
				aria-label={t("tasks.add")}
				placeholder={t(`tasks.quick.${list === "done" ? "today" : list}`)}
				value={text}
				onChangeText={(typed) => (typed.length > NOTE_LIMIT ? refuse(new Problem("pasteTooLong")) : change(typed))}
				onSubmitEditing={() => (isBlank(latest.current) ? Keyboard.dismiss() : void submit())}
				// iOS reads this as submitBehavior="submit", which the browser lacks.
				blurOnSubmit={false}
				enterKeyHint="done"
				testID="quick-task"
			>
				{!isBlank(text) && (
					<IconButton
						repeats
						look="bare"
						icon="arrow-up"
						label={t("common.save")}
						onPress={submit}
						testID="quick-task-add"
					/>
				)}
			</InputBar>
			{refusal !== undefined && (
				<AppText role="alert" kind="secondary" tone="danger" testID="problem-quick-task">
					{refusal}
				</AppText>
			)}
		</TabFoot>
	);
}
