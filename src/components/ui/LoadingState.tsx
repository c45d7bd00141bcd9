import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useLocale} from '../../hooks/useLocale';
import {SPACING, useColors} from '../../theme';

/** `ActivityIndicator` does not translate `aria-label` for the native view. */
export function LoadingState(): ReactElement {
  const {t} = useLocale();
  const colors = useColors();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('common.loading')}
      size="large"
      color={colors.primary}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: {flexGrow: 1, padding: SPACING.xxxl},
});
