export const tasbih = {} as const;
