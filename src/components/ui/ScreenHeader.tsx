import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../hooks/useLocale';
import {SIZE, SPACING} from '../../theme';
import {HeaderTitles} from './HeaderTitles';
import {IconButton} from './IconButton';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** An `IconButton` at the end of the header. */
  action?: ReactNode;
}

/** The header of every pushed screen. */
export function ScreenHeader({title, subtitle, action}: HeaderProps): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <HeaderTitles layout="screen" title={title} subtitle={subtitle} />
      <View style={styles.action}>{action}</View>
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
  action: {minWidth: SIZE.touchTarget},
});
