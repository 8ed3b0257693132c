import { useDeferredValue, type ReactNode } from "react";

/** Draws what stands lower on a screen a moment later, so that its top shows sooner. */
export default function Afterwards({ children }: { children: ReactNode }) {
	return useDeferredValue(true, false) && children;
}
