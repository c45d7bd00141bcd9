import type {ReactElement} from 'react';
import {Card, IconTile} from '../../../components/ui';
import {getSunReference} from '../../../domain/compass/sunReference';
import {useLocale} from '../../../hooks/useLocale';
import {useNow} from '../../../hooks/useNow';
import {useSavedLocation} from '../../../hooks/useSettings';
import {HintRow} from './HintRow';
import {formatSunGuidance} from './qiblaFormats';
import {SunDiagram} from './SunDiagram';

const ICON_BY_STATUS = {belowHorizon: 'weather-night', overhead: 'white-balance-sunny'} as const;

export function SunCard(): ReactElement {
  const {t} = useLocale();
  const sun = getSunReference(useSavedLocation(), useNow());
  const message = t(`qibla.sun.${sun.status}`);
  return (
    <Card>
      {sun.status === 'visible' ? (
        <HintRow
          illustration={<SunDiagram turnDeg={sun.turnDeg} />}
          title={formatSunGuidance(t, sun.turnDeg)}
          message={message}
        />
      ) : (
        <HintRow
          illustration={<IconTile icon={ICON_BY_STATUS[sun.status]} variant="accentTonal" />}
          title={t('qibla.sun.title')}
          message={message}
        />
      )}
    </Card>
  );
}
