export const tools = {
  subtitle: 'Close at hand',
  deleteEntry: 'Delete {{entry}}',
  deleted: 'Deleted',
} as const;
