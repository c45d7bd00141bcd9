import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, Text, type IconName} from '../../../components/ui';
import {useControlAppearance} from '../../../components/ui/controlVariants';
import {RADIUS, SPACING} from '../../../theme';

interface CalloutProps {
  icon: IconName;
  variant: 'tonal' | 'accentTonal';
  title: string;
  message: string;
}

/** A tinted aside whose `message` is set at reading size. */
export function Callout({icon, variant, title, message}: CalloutProps): ReactElement {
  const {contentColor, containerStyle} = useControlAppearance(variant);
  return (
    <View style={[styles.callout, containerStyle]}>
      <View style={styles.header}>
        <Icon name={icon} size={20} color={contentColor} />
        <Text role="heading" variant="small" font="bold" color={contentColor} style={styles.title}>
          {title}
        </Text>
      </View>
      <Text size={17}>{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {gap: 6, padding: SPACING.lg, borderRadius: RADIUS.card},
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  title: {flexShrink: 1},
});
