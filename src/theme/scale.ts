export const SPACE = { none: 0, hair: 4, rows: 6, tight: 8, snug: 12, normal: 16, wide: 24 } as const;

export const RADIUS = { control: 12, card: 16 } as const;

/** The smallest side of anything that can be tapped. */
export const TARGET = 44;

/** The column that a row's checkbox or icon stands in. */
export const LEADING_WIDTH = 48;

/** `rise` is the strip above the bar that the active tab's bubble stands in. */
export const TAB_BAR = { height: 56, rise: 18 } as const;

export const FAINT_SHADOW = "0 2px 6px rgba(0, 0, 0, 0.06)";
