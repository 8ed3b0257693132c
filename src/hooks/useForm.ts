import { CommonActions, usePreventRemove, useRoute } from "@react-navigation/native";
import { use, useEffect, useRef, useState } from "react";
import { Keyboard } from "react-native";
import { create } from "zustand";
import { newId } from "@/database";
import { t } from "@/i18n";
import type { Timestamp } from "@/types/time";
import type { Checked, Problem, Problems } from "@/utils/problems";
import { stampNow } from "@/utils/timestamps";
import { askToConfirm } from "./askToConfirm";
import { ScreenGate } from "./redrawGate";
import { dismissToast, showToast, toastAbout } from "./toasts";
import { useRefusal } from "./useRefusal";
import { useRouter } from "./useRouter";
import { attempt } from "./writes";

type FormOptions<Draft, Value> = {
	/**
	 * The contents with nothing changed, given the time of opening and an id for a new record. It is asked on every
	 * render, so a field that the user has not touched follows the stored record.
	 */
	initial: (opening: { now: Timestamp; id: string }) => Draft;
	/** Unsaved edits from an earlier run, to start from. */
	restored?: Partial<Draft>;
	check: (draft: Draft, now: Timestamp) => Checked<Value> | Promise<Checked<Value>>;
	/** Resolves to false if the user called it off. */
	save: (value: Value) => Promise<void | boolean>;
	/** Names the day, week or list that a record went to, if the screen behind the form will not show it. */
	placeOf?: (value: Value) => string | undefined;
	/** Told the unsaved edits after each change, and null once there are none. */
	onUnsaved?: (edits: Partial<Draft> | null) => void;
};

export type FieldProps<Value> = { name: string; value: Value; onChange: (value: Value) => void; problem?: Problem };

export type FormActions = {
	/** From the last refused save, under the fields' names. */
	refused: Problems;
	submit: () => Promise<void>;
	/** Runs another write that ends the form, such as deleting, by the same path as saving. */
	finishWith: (write: () => Promise<void | boolean>) => Promise<void>;
	/** True at once without unsaved changes, and otherwise if the user agrees to lose them. */
	mayDiscard: () => Promise<boolean>;
};

export type Form<Draft> = FormActions & {
	draft: Draft;
	isChanged: boolean;
	change: (patch: Partial<Draft>) => void;
	/** Goes back to the initial contents, after asking. Resolves to whether it did. */
	discard: () => Promise<boolean>;
	field: <Name extends keyof Draft & string>(name: Name) => FieldProps<Draft[Name]>;
};

/** How many open forms hold unsaved changes. */
export const useUnsavedFormCount = create<number>(() => 0);

function differing<Draft extends object>(fields: Partial<Draft>, from: Draft): Partial<Draft> {
	const isChanged = ([name, value]: [string, unknown]): boolean =>
		JSON.stringify(value) !== JSON.stringify(from[name as keyof Draft]);
	return Object.fromEntries(Object.entries(fields).filter(isChanged)) as Partial<Draft>;
}

const hasAny = (edits: object): boolean => Object.keys(edits).length > 0;

/** The one way to submit a form: check, write once, and leave. A refusal or a failure keeps the contents. */
export function useForm<Draft extends object, Value>(options: FormOptions<Draft, Value>): Form<Draft> {
	const router = useRouter();
	const route = useRoute();
	const gate = use(ScreenGate);
	const [opening] = useState(() => ({ now: stampNow(), id: newId() }));
	const [edits, setEdits] = useState<Partial<Draft>>(options.restored ?? {});
	const stage = useRef<"open" | "writing" | "finished">("open");

	const initial = options.initial(opening);
	const draft = { ...initial, ...edits };
	const isChanged = hasAny(differing(edits, initial));
	const { refused, refuse, problemOf } = useRefusal(draft, () => options.check(draft, stampNow()));

	useEffect(() => {
		if (!isChanged) return;
		useUnsavedFormCount.setState((count) => count + 1);
		return () => useUnsavedFormCount.setState((count) => count - 1);
	}, [isChanged]);

	async function mayDiscard(): Promise<boolean> {
		const question = { title: t("form.discardTitle"), message: t("form.discardMessage"), action: t("form.discard") };
		return !isChanged || askToConfirm(question);
	}

	async function mayLeave(): Promise<boolean> {
		if (!(await mayDiscard())) return false;
		stage.current = "finished";
		options.onUnsaved?.(null);
		return true;
	}

	usePreventRemove(isChanged, ({ data }) => {
		if (stage.current === "finished") router.dispatch(data.action);
		if (stage.current === "open") void mayLeave().then((isAgreed) => isAgreed && router.dispatch(data.action));
	});

	function change(patch: Partial<Draft>): void {
		if (stage.current !== "open") return;
		const next = differing({ ...edits, ...patch }, initial);
		setEdits(next);
		options.onUnsaved?.(hasAny(next) ? next : null);
	}

	async function finishWith(write: () => Promise<void | boolean>): Promise<void> {
		if (stage.current !== "open") return;
		stage.current = "writing";
		// The keyboard would hide the toast.
		Keyboard.dismiss();
		// An Undo from before this edit would take the edit with it.
		const outdated = toastAbout((route.params as { id?: string } | undefined)?.id);
		gate.close();
		const isWritten = await attempt(write);
		stage.current = isWritten ? "finished" : "open";
		if (!isWritten) return gate.open();
		if (outdated) dismissToast(outdated);
		// It names its own screen, since another may have opened over it during a slow write.
		const { key, routes } = router.getState();
		if (routes.some((open) => open.key === route.key)) {
			router.dispatch({ ...CommonActions.goBack(), source: route.key, target: key });
		}
	}

	async function checkAndSave(): Promise<boolean> {
		const checked = await options.check(draft, stampNow());
		if ("problems" in checked) {
			refuse(checked.problems);
			return false;
		}
		const place = options.placeOf?.(checked.value);
		if ((await options.save(checked.value)) === false) return false;
		if (place) showToast({ about: "place", message: t("form.savedIn", { place }) });
		return true;
	}

	return {
		draft,
		isChanged,
		refused,
		change,
		mayDiscard,
		async discard() {
			const isAgreed = await mayDiscard();
			if (isAgreed) change(initial);
			return isAgreed;
		},
		submit: () => finishWith(checkAndSave),
		finishWith,
		field: (name) => ({
			name,
			value: draft[name],
			onChange: (value) => change({ ...edits, [name]: value }),
			problem: problemOf(name),
		}),
	};
}
