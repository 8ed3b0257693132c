import { StackActions } from "@react-navigation/native";
import { useCallback } from "react";
import type { Routes } from "@/types/routes";
import { useRouter } from "./useRouter";
import { hasOpenEditor } from "./useSoleEdits";

/** Opens a record in the place of this form, or brings its editor to the front if it has one open. */
export function useOpenInPlace<Name extends keyof Routes>(name: Name): (params: Routes[Name] & { id: string }) => void {
	const router = useRouter();
	return useCallback(
		(params) => router.dispatch(StackActions[hasOpenEditor(params.id) ? "push" : "replace"](name, params)),
		[router, name],
	);
}
