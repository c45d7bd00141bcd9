export const meccaLive = {} as const;
