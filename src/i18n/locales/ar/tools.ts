export const tools = {
  subtitle: 'في متناول يدك',
  deleteEntry: 'حذف {{entry}}',
  deleted: 'تم الحذف',
} as const;
