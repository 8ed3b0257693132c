import { usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { Keyboard } from "react-native";
import { t } from "@/i18n";
import type { Timestamp } from "@/types/time";
import type { Checked, Problem, Problems } from "@/utils/problems";
import { stampNow } from "@/utils/timestamps";
import { askToConfirm } from "./askToConfirm";
import { useRouter } from "./useRouter";
import { attempt } from "./writes";

type FormOptions<Draft, Value> = {
	/** The contents with nothing changed. */
	initial: (now: Timestamp) => Draft;
	/** Unsaved contents from an earlier run, to start from. */
	restored?: Draft;
	check: (draft: Draft, now: Timestamp) => Checked<Value> | Promise<Checked<Value>>;
	/** Resolves to false if the user called it off. */
	save: (value: Value) => Promise<void | boolean>;
	/** Told the unsaved contents after each change, and null once there are none. */
	onUnsaved?: (draft: Draft | null) => void;
};

export type FieldProps<Value> = { name: string; value: Value; onChange: (value: Value) => void; problem?: Problem };

export type FormActions = {
	/** From the last refused save, under the fields' names. */
	refused: Problems;
	submit: () => Promise<void>;
	/** Runs another write that ends the form, such as deleting, by the same path as saving. */
	finishWith: (write: () => Promise<void | boolean>) => Promise<void>;
};

type Form<Draft> = FormActions & {
	draft: Draft;
	change: (patch: Partial<Draft>) => void;
	/** Goes back to the initial contents, after asking. Resolves to whether it did. */
	discard: () => Promise<boolean>;
	field: <Name extends keyof Draft & string>(name: Name) => FieldProps<Draft[Name]>;
};

function askToDiscard(): Promise<boolean> {
	return askToConfirm({ title: t("form.discardTitle"), message: t("form.discardMessage"), action: t("form.discard") });
}

/** The one way to submit a form: check, write once, and leave. A refusal or a failure keeps the contents. */
export function useForm<Draft extends object, Value>(options: FormOptions<Draft, Value>): Form<Draft> {
	const router = useRouter();
	const [initial] = useState(() => options.initial(stampNow()));
	const [draft, setDraft] = useState(options.restored ?? initial);
	const [refusal, setRefusal] = useState<{ draft: Draft; problems: Problems }>({ draft, problems: {} });
	const stage = useRef<"open" | "writing" | "finished">("open");

	const differs = (contents: Draft): boolean => JSON.stringify(contents) !== JSON.stringify(initial);

	usePreventRemove(differs(draft), async ({ data }) => {
		if (stage.current === "writing") return;
		if (stage.current === "open") {
			if (!(await askToDiscard())) return;
			stage.current = "finished";
			options.onUnsaved?.(null);
		}
		router.dispatch(data.action);
	});

	function change(patch: Partial<Draft>): void {
		if (stage.current !== "open") return;
		const next = { ...draft, ...patch };
		setDraft(next);
		options.onUnsaved?.(differs(next) ? next : null);
	}

	async function finishWith(write: () => Promise<void | boolean>): Promise<void> {
		if (stage.current !== "open") return;
		stage.current = "writing";
		// The keyboard would hide the toast.
		Keyboard.dismiss();
		const isWritten = await attempt(write);
		stage.current = isWritten ? "finished" : "open";
		if (isWritten && router.isFocused()) router.goBack();
	}

	async function checkAndSave(): Promise<void | boolean> {
		const checked = await options.check(draft, stampNow());
		if ("value" in checked) return options.save(checked.value);
		setRefusal({ draft, problems: checked.problems });
		return false;
	}

	return {
		draft,
		refused: refusal.problems,
		change,
		async discard() {
			const isAgreed = await askToDiscard();
			if (isAgreed) change(initial);
			return isAgreed;
		},
		submit: () => finishWith(checkAndSave),
		finishWith,
		field: (name) => ({
			name,
			value: draft[name],
			onChange: (value) => change({ ...draft, [name]: value }),
			// A message goes once its field is changed.
			problem: draft[name] === refusal.draft[name] ? refusal.problems[name] : undefined,
		}),
	};
}
