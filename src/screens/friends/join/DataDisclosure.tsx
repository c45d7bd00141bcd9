import type {ReactElement} from 'react';
import {ListRow, ListSection} from '../../../components/ui';
import {useLocale} from '../../../hooks/useLocale';

const SENT_DATA = [
  {key: 'name', icon: 'account-outline'},
  {key: 'streak', icon: 'fire'},
  {key: 'messages', icon: 'bell-ring-outline'},
  {key: 'delivery', icon: 'web'},
] as const;

export function DataDisclosure(): ReactElement {
  const {t} = useLocale();
  return (
    <ListSection title={t('friends.disclosure.title')} footnote={t('friends.disclosure.footnote')}>
      {SENT_DATA.map(({key, icon}) => (
        <ListRow
          key={key}
          icon={icon}
          title={t(`friends.disclosure.${key}`)}
          subtitle={t(`friends.disclosure.${key}Detail`)}
        />
      ))}
    </ListSection>
  );
}
