// The browser's font size setting stands in for Dynamic Type.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export function useTextScale(): number {
	return scale;
}

export function styledSize(size: number, growth: number): number {
	return size * Math.min(scale, growth);
}
