import { inUnit, type Unit } from "@/utils/units";
import { deviceLocale } from "./deviceLocale";

/** With `decimals` it shows exactly that many. Four digits stay ungrouped, as in 2000 ml. */
export function showNumber(value: number, decimals?: number): string {
	const { decimalMark, groupMark } = deviceLocale();
	const size = Math.abs(value);
	const [whole = "", part] = (decimals === undefined ? String(size) : size.toFixed(decimals)).split(".");
	const grouped = whole.length > 4 ? whole.replace(/\B(?=(\d{3})+$)/g, groupMark) : whole;
	return `${value < 0 ? "−" : ""}${grouped}${part ? decimalMark + part : ""}`;
}

/** A stored kg or ml figure in the user's unit, without the symbol. */
export function showFigure(stored: number, unit: Unit): string {
	return showNumber(inUnit(stored, unit), unit.decimals);
}

export function showAmount(stored: number, unit: Unit): string {
	return `${showFigure(stored, unit)} ${unit.symbol}`;
}
