export const BACKUPS = ``;
