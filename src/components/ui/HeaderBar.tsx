import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../hooks/useLocale';
import {SPACING} from '../../theme';
import {IconButton} from './IconButton';

/** The back button, followed by `children`. */
export function HeaderBar({children}: {children: ReactNode}): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
