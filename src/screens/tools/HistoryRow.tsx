import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {CardRow} from '../../components/CardRow';
import {IconButton, Text, Touchable} from '../../components/ui';
import {useFontScale} from '../../hooks/useFontScale';
import {useLocale} from '../../hooks/useLocale';
import {SPACING} from '../../theme';

/** Below this text width, before the font scale, the value wraps onto its own line. */
const MIN_TEXT_WIDTH = 130;

interface HistoryRowProps {
  title: string;
  subtitle: string;
  /** Replaces `subtitle` in the names of the row's controls. */
  accessibleSubtitle?: string;
  value: string;
  isFirst: boolean;
  isLast: boolean;
  onPress?: () => void;
  onDelete: () => void;
}

export function HistoryRow({
  title,
  subtitle,
  accessibleSubtitle = subtitle,
  value,
  isFirst,
  isLast,
  onPress,
  onDelete,
}: HistoryRowProps): ReactElement {
  const {t} = useLocale();
  const fontScale = useFontScale();
  const label = `${title}, ${accessibleSubtitle}, ${value}`;
  const content = (
    <>
      <View style={[styles.textColumn, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
        <Text font="medium">{title}</Text>
        <Text variant="small" color="textMuted">
          {subtitle}
        </Text>
      </View>
      <Text variant="headline" color="primary" style={styles.value}>
        {value}
      </Text>
    </>
  );
  return (
    <View style={isLast && styles.lastRow}>
      <CardRow isFirst={isFirst} isLast={isLast}>
        <View style={styles.row}>
          {onPress ? (
            <Touchable aria-label={label} onPress={onPress} style={styles.content}>
              {content}
            </Touchable>
          ) : (
            <View accessible style={styles.content}>
              {content}
            </View>
          )}
          <IconButton
            icon="trash-can-outline"
            variant="muted"
            label={t('tools.deleteEntry', {entry: label})}
            onPress={onDelete}
          />
        </View>
      </CardRow>
    </View>
  );
}

const styles = StyleSheet.create({
  lastRow: {marginBottom: SPACING.md},
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginVertical: -SPACING.xs,
    marginEnd: -SPACING.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  textColumn: {flexGrow: 1, flexShrink: 1},
  value: {flexShrink: 1},
});
