export const liveFile = (): string => "organizer.db";
