import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFontScale} from '../../hooks/useFontScale';
import {useLocale} from '../../hooks/useLocale';
import {RADIUS, SPACING} from '../../theme';
import {Button, type ButtonAction} from './Button';
import {useControlAppearance} from './controlVariants';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {Text} from './Text';

const VARIANT_BY_TONE = {info: 'tonal', notice: 'accentTonal', error: 'danger'} as const;

/** Below this text width, before the font scale, the action wraps onto its own line. */
const MIN_TEXT_WIDTH = 160;

interface BannerProps {
  icon: IconName;
  message: string;
  title?: string;
  tone?: keyof typeof VARIANT_BY_TONE;
  action?: ButtonAction;
  onDismiss?: () => void;
}

export function Banner({
  icon,
  message,
  title,
  tone = 'notice',
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const {t} = useLocale();
  const fontScale = useFontScale();
  const {contentColor, containerStyle} = useControlAppearance(VARIANT_BY_TONE[tone]);
  return (
    <View style={[styles.banner, containerStyle]}>
      <Icon name={icon} color={contentColor} />
      <View style={styles.content}>
        <View
          accessible
          aria-live="polite"
          style={[styles.textColumn, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
          {title !== undefined && (
            <Text font="bold" size={15}>
              {title}
            </Text>
          )}
          <Text variant="small" color={title === undefined ? 'text' : 'textMuted'}>
            {message}
          </Text>
        </View>
        {action && <Button {...action} isCompact style={styles.action} />}
      </View>
      {onDismiss && (
        <IconButton icon="close" variant="muted" label={t('common.close')} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  textColumn: {flexGrow: 1, flexShrink: 1},
  action: {flexShrink: 1},
});
