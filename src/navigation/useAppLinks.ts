import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {findLinkedTab} from '../domain/appLinks';
import {useAppContext} from '../hooks/useAppContext';
import {combineSubscriptions} from '../services/subscription';

/** Opens the tab that a deep link or a tapped notification names, at launch and while the app runs. */
export function useAppLinks(): void {
  const navigation = useNavigation();
  const {deepLinks, notificationScheduler, errorLog} = useAppContext().services;

  useEffect(() => {
    function openUrl(url: string | null): void {
      const tab = url === null ? undefined : findLinkedTab(url);
      if (tab) {
        navigation.navigate('Tabs', {screen: tab}, {pop: true});
      }
    }
    const subscriptions = [deepLinks, notificationScheduler.links].map(links => {
      links.takeLaunchUrl().then(openUrl, errorLog.recordError);
      return links.subscribe(openUrl);
    });
    return combineSubscriptions(subscriptions);
  }, [navigation, deepLinks, notificationScheduler, errorLog]);
}
