import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

const TOAST_MS = 5000;

export type ToastAction = { label: string; testID: string; run: () => unknown };

/** A toast replaces the one with its key, and stands beside those with others. */
export type Toast = { key: string; message: string; actions?: ToastAction[] };

export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

/** Returns whether the toast was still showing. */
export function dismissToast(toast: Toast): boolean {
	const { toasts } = useToasts.getState();
	useToasts.setState({ toasts: toasts.filter((shown) => shown !== toast) });
	return toasts.includes(toast);
}

export function dismissAllToasts(): void {
	useToasts.setState({ toasts: [] });
}

export function showToast(toast: Toast): void {
	useToasts.setState(({ toasts }) => ({ toasts: [...toasts.filter(({ key }) => key !== toast.key), toast] }));
	AccessibilityInfo.announceForAccessibility(toast.message);
	setTimeout(() => dismissToast(toast), TOAST_MS);
}
