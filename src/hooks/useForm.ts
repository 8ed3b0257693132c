import { CommonActions, usePreventRemove, useRoute } from "@react-navigation/native";
import { use, useEffect, useEffectEvent, useRef } from "react";
import { Keyboard } from "react-native";
import { create } from "zustand";
import { t } from "@/i18n";
import type { Day, Timestamp } from "@/types/time";
import { changedFields, hasAny } from "@/utils/changedFields";
import type { Checked, Problem, Problems } from "@/utils/problems";
import { stampNow } from "@/utils/timestamps";
import { askToConfirm } from "./askToConfirm";
import { useClock } from "./clock";
import { ScreenGate } from "./redrawGate";
import { dismissToast, toastAbout } from "./toasts";
import { useOpening, type Opening } from "./useOpening";
import { useRefusal } from "./useRefusal";
import { useRouter } from "./useRouter";
import { useSoleEdits } from "./useSoleEdits";
import { attempt, tellPlace } from "./writes";

type FormOptions<Draft, Value> = {
	/** The day of the screen behind, for a record that has a day. */
	openedOn?: Day;
	/** Names the record, where its route's `id` does not. */
	record?: string;
	/**
	 * The contents with nothing changed. It is asked on every render, so a field that the user has not touched follows
	 * the stored record, and an unchanged form follows the clock.
	 */
	initial: (opening: Opening) => Draft;
	/** Unsaved edits from an earlier run, to start from. */
	restored?: Partial<Draft>;
	check: (draft: Draft, now: Timestamp) => Checked<Value> | Promise<Checked<Value>>;
	/** Resolves to false if the user called it off. */
	save: (value: Value) => Promise<void | boolean>;
	/** Names the day, week or list that a record went to, unless it is sure to be in sight behind the form. */
	placeOf?: (value: Value, dayBehind: Day) => string | undefined;
	/** Told the unsaved edits at the start and after each change, and null once there are none. */
	onUnsaved?: (edits: Partial<Draft> | null, initial: Draft) => void;
};

export type FieldProps<Value> = { name: string; value: Value; onChange: (value: Value) => void; problem?: Problem };

export type FormActions = {
	/** From the last refused save, under the fields' names. */
	refused: Problems;
	submit: () => Promise<void>;
	/** Runs another write that ends the form, such as deleting, by the same path as saving. */
	finishWith: (write: () => Promise<void | boolean>) => Promise<void>;
};

export type Form<Draft> = FormActions & {
	draft: Draft;
	isChanged: boolean;
	opening: Opening;
	dayBehind: Day;
	change: (patch: Partial<Draft>) => void;
	/** Goes back to the initial contents, after asking. Resolves to whether it did. */
	discard: () => Promise<boolean>;
	field: <Name extends keyof Draft & string>(name: Name) => FieldProps<Draft[Name]>;
};

/** How many open forms hold unsaved changes. */
export const useUnsavedFormCount = create<number>(() => 0);

/** The one way to submit a form: check, write once, and leave. A refusal or a failure keeps the contents. */
export function useForm<Draft extends object, Value>(options: FormOptions<Draft, Value>): Form<Draft> {
	const router = useRouter();
	const route = useRoute();
	const gate = use(ScreenGate);
	const { id } = (route.params ?? {}) as { id?: string };
	const stage = useRef<"open" | "writing" | "finished">("open");
	const { opening, dayBehind, moveOn } = useOpening(options.openedOn);
	const [edits, setEdits] = useSoleEdits<Partial<Draft>>(options.record ?? id, options.restored ?? {}, leave);

	const initial = options.initial(opening);
	const draft = { ...initial, ...edits };
	const isChanged = hasAny(changedFields(edits, initial));
	const { refused, refuse, problemOf } = useRefusal(draft, () => options.check(draft, stampNow()));

	useEffect(() => {
		if (!isChanged) return useClock.subscribe(moveOn);
		useUnsavedFormCount.setState((count) => count + 1);
		return () => useUnsavedFormCount.setState((count) => count - 1);
	}, [isChanged, moveOn]);

	const tellOfFirstEdits = useEffectEvent(
		() => isChanged && options.onUnsaved?.(changedFields(edits, initial), initial),
	);
	useEffect(() => void tellOfFirstEdits(), []);

	// It names its own screen, since another may have opened over it.
	function leave(): void {
		stage.current = "finished";
		const { key, routes } = router.getState();
		if (routes.some((open) => open.key === route.key)) {
			router.dispatch({ ...CommonActions.goBack(), source: route.key, target: key });
		}
	}

	async function mayDiscard(): Promise<boolean> {
		const question = { title: t("form.discardTitle"), message: t("form.discardMessage"), action: t("form.discard") };
		return !isChanged || askToConfirm(question);
	}

	async function mayLeave(): Promise<boolean> {
		if (!(await mayDiscard())) return false;
		stage.current = "finished";
		options.onUnsaved?.(null, initial);
		return true;
	}

	usePreventRemove(isChanged, ({ data }) => {
		if (stage.current === "finished") router.dispatch(data.action);
		if (stage.current === "open") void mayLeave().then((isAgreed) => isAgreed && router.dispatch(data.action));
	});

	function keep(next: Partial<Draft>): void {
		if (stage.current !== "open") return;
		const unsaved = changedFields(next, initial);
		setEdits(unsaved);
		if (!hasAny(unsaved)) moveOn();
		options.onUnsaved?.(hasAny(unsaved) ? unsaved : null, initial);
	}

	const change = (patch: Partial<Draft>): void => keep({ ...edits, ...patch });

	async function finishWith(write: () => Promise<void | boolean>): Promise<void> {
		if (stage.current !== "open") return;
		stage.current = "writing";
		Keyboard.dismiss();
		// An Undo from before this edit would take the edit with it.
		const outdated = toastAbout(id);
		gate.close();
		const isWritten = await attempt(write);
		stage.current = isWritten ? "finished" : "open";
		if (!isWritten) return gate.open();
		if (outdated) dismissToast(outdated);
		leave();
	}

	async function checkAndSave(): Promise<boolean> {
		const checked = await options.check(draft, stampNow());
		if ("problems" in checked) {
			refuse(checked.problems);
			return false;
		}
		const place = options.placeOf?.(checked.value, dayBehind);
		if ((await options.save(checked.value)) === false) return false;
		if (place) tellPlace(place);
		return true;
	}

	return {
		draft,
		isChanged,
		opening,
		dayBehind,
		refused,
		change,
		async discard() {
			const isAgreed = await mayDiscard();
			if (isAgreed) keep({});
			return isAgreed;
		},
		submit: () => finishWith(checkAndSave),
		finishWith,
		field: (name) => ({
			name,
			value: draft[name],
			onChange: (value) => keep({ ...edits, [name]: value }),
			problem: problemOf(name),
		}),
	};
}
