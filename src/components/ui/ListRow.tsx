import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type AccessibilityProps} from 'react-native';
import {useIsLargeText} from '../../hooks/useFontScale';
import {SPACING} from '../../theme';
import {Icon, type IconName} from './Icon';
import {IconTile} from './IconTile';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface RowContent {
  title: string;
  subtitle?: string;
  icon?: IconName;
}

interface ListRowProps extends RowContent, Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  onPress?: () => void;
  isDestructive?: boolean;
  /** Defaults to a chevron if the row is pressable. It holds a control only if the row is not. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  onPress,
  isDestructive = false,
  trailing = onPress && <Icon name="chevron-right" color="outline" />,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && !isLargeText && (
        <IconTile icon={icon} size={40} variant={isDestructive ? 'danger' : 'tonal'} />
      )}
      <View style={styles.textColumn}>
        <Text font="medium" color={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={subtitle === undefined ? title : `${title}, ${subtitle}`}
      onPress={() => onPress()}
      style={styles.row}
      {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  textColumn: {flex: 1},
});
