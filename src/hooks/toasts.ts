import { create } from "zustand";
import { speak } from "./speak";

const TOAST_MS = 5000;

export type ToastAction = { label: string; testID: string; run: () => unknown };

export type Toast = {
	message: string;
	actions?: ToastAction[];
	/** A record's id, or a kind of message. A later toast about the same takes its place, as does editing the record. */
	about?: string;
};

/** Oldest first. `key` tells a toast from an equal one. */
export const useToasts = create<{ toasts: (Toast & { key: number })[] }>(() => ({ toasts: [] }));

const timers = new Map<number, ReturnType<typeof setTimeout>>();
let toastCount = 0;

/** Returns whether the toast was still showing. */
export function dismissToast(key: number): boolean {
	clearTimeout(timers.get(key));
	useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.key !== key) }));
	return timers.delete(key);
}

function startTimer(key: number): void {
	clearTimeout(timers.get(key));
	timers.set(
		key,
		setTimeout(() => dismissToast(key), TOAST_MS),
	);
}

export function toastAbout(about: string | undefined): number | undefined {
	return useToasts.getState().toasts.find((toast) => about !== undefined && toast.about === about)?.key;
}

export function dismissToastAbout(about: string | undefined): void {
	const key = toastAbout(about);
	if (key) dismissToast(key);
}

export function dismissAllToasts(): void {
	[...timers.keys()].forEach(dismissToast);
}

export function showToast(toast: Toast): void {
	dismissToastAbout(toast.about);
	const key = ++toastCount;
	useToasts.setState(({ toasts }) => ({ toasts: [...toasts, { ...toast, key }] }));
	startTimer(key);
	speak(toast.message);
}

/** The other toasts get their time anew, so that a run of deletions can be undone one by one. */
export function runToastAction(key: number, { run }: ToastAction): unknown {
	if (!dismissToast(key)) return;
	[...timers.keys()].forEach(startTimer);
	return run();
}
