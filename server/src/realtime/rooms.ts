export const userRoom = (userId: string): string => `user:${userId}`;
export const matchRoom = (matchId: string): string => `match:${matchId}`;
export const playersRoom = (matchId: string): string => `players:${matchId}`;
export const watchersRoom = (matchId: string): string => `watchers:${matchId}`;
