/** The constraint on a `repeat` column in steps 10 and 11. It is part of those steps, so it is never edited. */
export const IS_REPEAT = `
	repeat IN ('none', 'daily', 'weekdays', 'weekly', 'monthly', 'yearly')
	OR CAST(repeat AS INTEGER) BETWEEN 1 AND 99 AND (
		ltrim(repeat, '0123456789') IN (' day', ' week', ' month', ' year')
		OR rtrim(ltrim(repeat, '0123456789'), '1234567') = ' week '
	)
`;
