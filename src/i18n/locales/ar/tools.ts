export const tools = {
  subtitle: 'في متناول يدك',
} as const;
