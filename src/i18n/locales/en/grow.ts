export const grow = {} as const;
