import {useMemo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {HeroCard, IconTile, Text, type IconName} from '../../components/ui';
import type {BackupRecords} from '../../domain/backup/records';
import {
  RECORD_KINDS,
  summarizeRecords,
  type RecordKind,
} from '../../domain/backup/summarizeRecords';
import {useLocale} from '../../hooks/useLocale';
import {useNumberFormat} from '../../hooks/useNumberFormat';
import {SPACING} from '../../theme';

const ICONS_BY_KIND: Record<RecordKind, IconName> = {
  pauses: 'pause',
  savedItems: 'bookmark-outline',
  challenges: 'flag-outline',
  lessons: 'book-open-page-variant-outline',
  tasbihSessions: 'dots-circle',
  tasbihPhrases: 'format-quote-close',
  zakatCalculations: 'hand-coin-outline',
};

interface BackupContentsProps {
  records: BackupRecords;
  /** Shown between the prayer total and the other counts. */
  children: ReactNode;
}

export function BackupContents({records, children}: BackupContentsProps): ReactElement {
  const {t, formatDate} = useLocale();
  const {formatNumber} = useNumberFormat();
  const {logCount, logPeriod, countsByKind} = useMemo(() => summarizeRecords(records), [records]);
  return (
    <>
      <HeroCard accessible>
        <Text variant="small" font="bold" color="onHero">
          {t('backup.contents.prayerLogs')}
        </Text>
        <Text variant="title" size={40} maxScale={1.3} color="onHero">
          {formatNumber(logCount)}
        </Text>
        {logPeriod && (
          <Text variant="small" color="onHero">
            {t('backup.contents.period', {
              firstDate: formatDate(logPeriod.firstDate, 'dayMonthYear'),
              lastDate: formatDate(logPeriod.lastDate, 'dayMonthYear'),
            })}
          </Text>
        )}
      </HeroCard>
      {children}
      <View style={styles.rows}>
        {RECORD_KINDS.filter(kind => countsByKind[kind] > 0).map(kind => (
          <View key={kind} accessible style={styles.row}>
            <IconTile icon={ICONS_BY_KIND[kind]} size={36} />
            <Text style={styles.label}>{t(`backup.contents.${kind}`)}</Text>
            <Text font="bold">{formatNumber(countsByKind[kind])}</Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rows: {gap: SPACING.sm, paddingHorizontal: SPACING.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  label: {flex: 1},
});
