import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button, IconTile, Text} from '../../components/ui';
import {useAppContext} from '../../hooks/useAppContext';
import {useLocale} from '../../hooks/useLocale';
import {SIZE, SPACING} from '../../theme';
import {RestoreBackupButton} from '../userData/RestoreBackupButton';
import type {StepProps} from './onboardingRoutes';
import {WelcomeHero} from './WelcomeHero';

const FEATURES = [
  {name: 'times', icon: 'clock-outline'},
  {name: 'habit', icon: 'calendar-check-outline'},
  {name: 'privacy', icon: 'shield-lock-outline'},
] as const;

export function WelcomeScreen({navigation}: StepProps<'Welcome'>): ReactElement {
  const {t, language} = useLocale();
  const {settings} = useAppContext().stores;
  const insets = useSafeAreaInsets();
  const otherLanguage = language === 'ar' ? 'en' : 'ar';
  return (
    <>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <WelcomeHero />
        <View style={[styles.column, styles.features]}>
          {FEATURES.map(({name, icon}) => (
            <View key={name} style={styles.feature}>
              <IconTile icon={icon} />
              <Text font="medium" style={styles.featureText}>
                {t(`onboarding.welcome.features.${name}`)}
              </Text>
            </View>
          ))}
        </View>
      </ScrollView>
      <View
        style={[
          styles.column,
          styles.footer,
          {paddingBottom: Math.max(insets.bottom, SPACING.sm)},
        ]}>
        <Button
          label={t('onboarding.welcome.begin')}
          onPress={() => navigation.navigate('LocationStep')}
        />
        <View style={styles.links}>
          <Button
            variant="text"
            isCompact
            label={t(`settings.languages.${otherLanguage}`)}
            onPress={() => settings.changeSettings({language: otherLanguage})}
          />
          <RestoreBackupButton />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  column: {
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.xxl,
  },
  features: {gap: 14, paddingTop: SPACING.xxl, paddingBottom: SPACING.xl},
  feature: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  featureText: {flex: 1},
  footer: {gap: SPACING.xs, paddingTop: SPACING.sm},
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
});
