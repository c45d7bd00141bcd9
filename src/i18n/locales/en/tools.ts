export const tools = {
  subtitle: 'Close at hand',
} as const;
