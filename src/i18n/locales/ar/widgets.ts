export const widgets = {
  nextPrayer: 'الصلاة القادمة',
  prayed: 'أُدّيت',
  openTitle: 'افتح أوّاب',
  openMessage: 'لعرض مواقيت الصلاة',
  syncFailure: 'تعذّر تحديث أدوات الشاشة الرئيسية.',
} as const;
