/** A language and a zone on each side of UTC, each at 14:00 on 6 January, with the words that differ. */
export const PLACES = [
	{
		name: "English in Tokyo",
		start: { locale: "en-US", zone: "Asia/Tokyo", now: "2027-01-06T14:00:00+09:00" },
		words: { 1: "Awful", 2: "Bad", 3: "Okay", 4: "Good", 5: "Great", entries: "entries", mark: ".", of: "of" },
		afternoon: "2:00 PM",
		lowNote: "Low sleep and low mood today.",
	},
	{
		name: "Portuguese in São Paulo",
		start: { locale: "pt-BR", zone: "America/Sao_Paulo", now: "2027-01-06T14:00:00-03:00" },
		words: { 1: "Péssimo", 2: "Ruim", 3: "Neutro", 4: "Bom", 5: "Ótimo", entries: "registros", mark: ",", of: "de" },
		afternoon: "14:00",
		lowNote: "Pouco sono e humor baixo hoje.",
	},
];
