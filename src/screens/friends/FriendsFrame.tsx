import type {ReactElement, ReactNode} from 'react';
import {Screen, TabHeader} from '../../components/ui';
import {useLocale} from '../../hooks/useLocale';

interface FriendsFrameProps {
  action?: ReactNode;
  isScrollable?: boolean;
  children: ReactNode;
}

export function FriendsFrame({action, ...screenProps}: FriendsFrameProps): ReactElement {
  const {t} = useLocale();
  const header = (
    <TabHeader title={t('common.tabs.Friends')} subtitle={t('friends.subtitle')} action={action} />
  );
  return <Screen header={header} {...screenProps} />;
}
