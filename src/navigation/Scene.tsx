import { useLayoutEffect, useState, type ReactNode } from "react";
import { createRedrawGate, ScreenGate } from "@/hooks";
import { AreaTheme, type Area } from "@/theme";

type Props = { area: Area; isHidden?: boolean; children: ReactNode };

/** What stands around every screen: its accent, and the gate that keeps it from redrawing while it is hidden. */
export default function Scene({ area, isHidden, children }: Props) {
	const [gate] = useState(createRedrawGate);
	useLayoutEffect(() => (isHidden ? gate.close() : gate.open()), [gate, isHidden]);
	return (
		<ScreenGate value={gate}>
			<AreaTheme area={area}>{children}</AreaTheme>
		</ScreenGate>
	);
}
