import type {Greeting} from '../../domain/companion/greeting';
import type {Locale} from '../../i18n/locale';

const PANE_COUNT_KEYS = ['none', 'one', 'two', 'three', 'four'] as const;

function formatTitle({kind, prayedCount}: Greeting, {t}: Locale): string {
  switch (kind) {
    case 'prayerDue':
    case 'betweenPrayers':
    case 'allFive':
    case 'allFiveInRamadan':
      return t(`companion.litPanes.${PANE_COUNT_KEYS[prayedCount] ?? 'five'}`);
    default:
      return t(`companion.titles.${kind}`);
  }
}

export function formatGreeting(
  greeting: Greeting,
  locale: Locale,
): {title: string; message: string} {
  const {kind, variant, suggestedSlot} = greeting;
  const prayer = locale.formatTimeName(suggestedSlot.prayer, suggestedSlot.date);
  return {
    title: formatTitle(greeting, locale),
    message: locale.t(`companion.messages.${kind}.${variant}`, {prayer}),
  };
}
