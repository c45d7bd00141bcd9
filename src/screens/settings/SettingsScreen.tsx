import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ListRow, ListSection, Screen, ScreenHeader} from '../../components/ui';
import {useLocale} from '../../hooks/useLocale';
import {AlertsSettingsSection} from '../alerts/AlertsSettingsSection';
import {UserDataSection} from '../userData/UserDataSection';
import {AppearanceSection} from './AppearanceSection';
import {CalendarSection} from './CalendarSection';
import {LocationCard} from './LocationCard';
import {PrayerTimesSection} from './PrayerTimesSection';

export function SettingsScreen(): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <LocationCard />
      <PrayerTimesSection />
      <AlertsSettingsSection />
      <CalendarSection />
      <AppearanceSection />
      <UserDataSection />
      <ListSection>
        <ListRow
          icon="information-outline"
          title={t('about.title')}
          subtitle={t('about.summary')}
          onPress={() => navigation.navigate('About')}
        />
      </ListSection>
    </Screen>
  );
}
