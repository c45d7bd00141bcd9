import type {ReactElement} from 'react';
import {Button, IconTile, Sheet} from '../../../components/ui';
import {useLocale} from '../../../hooks/useLocale';
import {useCityLabel} from '../../../hooks/useSettings';
import {useLocationRefresh} from '../../location/useLocationRefresh';
import {HintRow} from './HintRow';
import {SunCard} from './SunCard';

const TIPS = [
  {name: 'flat', icon: 'spirit-level'},
  {name: 'metal', icon: 'magnet'},
  {name: 'location', icon: 'map-marker-outline'},
] as const;

export function HelpSheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useLocale();
  const city = useCityLabel();
  const {refreshLocation, isRefreshing} = useLocationRefresh();
  return (
    <Sheet title={t('qibla.help.title')} onClose={onClose}>
      <SunCard />
      {TIPS.map(({name, icon}) => (
        <HintRow
          key={name}
          illustration={<IconTile icon={icon} />}
          title={t(`qibla.help.${name}.title`, {city})}
          message={t(`qibla.help.${name}.message`)}
        />
      ))}
      <Button
        variant="tonal"
        icon="crosshairs-gps"
        label={t('qibla.help.refresh')}
        isBusy={isRefreshing}
        onPress={refreshLocation}
      />
    </Sheet>
  );
}
