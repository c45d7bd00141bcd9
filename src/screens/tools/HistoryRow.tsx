import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, IconButton, Text, Touchable} from '../../components/ui';
import {useFontScale} from '../../hooks/useFontScale';
import {useLocale} from '../../hooks/useLocale';
import {SPACING} from '../../theme';

/** Below this text width, before the font scale, the value wraps onto its own line. */
const MIN_COPY_WIDTH = 130;

interface HistoryRowProps {
  title: string;
  subtitle: string;
  value: string;
  onPress?: () => void;
  onDelete: () => void;
}

export function HistoryRow({
  title,
  subtitle,
  value,
  onPress,
  onDelete,
}: HistoryRowProps): ReactElement {
  const {t} = useLocale();
  const fontScale = useFontScale();
  const label = `${title}, ${subtitle}, ${value}`;
  const content = (
    <>
      <View style={[styles.copy, {flexBasis: MIN_COPY_WIDTH * fontScale}]}>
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
    <Card style={styles.card}>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', padding: SPACING.xs},
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  copy: {flexGrow: 1, flexShrink: 1},
  value: {flexShrink: 1},
});
