/** Where a test starts unless it says otherwise: Wednesday 6 January 2027, 14:00 in São Paulo. */
export const START = { now: "2027-01-06T14:00:00-03:00", zone: "America/Sao_Paulo", locale: "en-US" };

/** Spaces in dates and times differ between versions of ICU. */
export const tidy = (text) => text.replace(/\s+/g, " ").trim();
