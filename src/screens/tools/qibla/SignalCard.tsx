import type {ReactElement} from 'react';
import {Card, IconTile} from '../../../components/ui';
import {useLocale} from '../../../hooks/useLocale';
import type {CompassState} from '../../../tasks/tools/startCompassSession';
import {useColors} from '../../../theme';
import {FigureOfEight} from './FigureOfEight';
import {HintRow} from './HintRow';

const GOOD_SIGNAL = {icon: 'infinity', title: 'signal.good', message: 'signal.advice'} as const;

/** A null icon selects the figure-of-eight animation. */
const CONTENT_BY_STATUS = {
  starting: {...GOOD_SIGNAL, title: 'signal.checking'},
  turning: GOOD_SIGNAL,
  aligned: GOOD_SIGNAL,
  tilted: GOOD_SIGNAL,
  interference: {icon: null, title: 'signal.calibrate', message: 'signal.interference'},
  silent: {icon: null, title: 'status.silent', message: 'signal.silent'},
  unavailable: {
    icon: 'compass-off-outline',
    title: 'status.unavailable',
    message: 'signal.unavailable',
  },
  nearPole: {icon: 'magnet', title: 'signal.poleTitle', message: 'signal.pole'},
} as const;

export function SignalCard({status}: {status: CompassState['status'] | 'nearPole'}): ReactElement {
  const {t} = useLocale();
  const colors = useColors();
  const {icon, title, message} = CONTENT_BY_STATUS[status];
  const text = {title: t(`qibla.${title}`), message: t(`qibla.${message}`)};
  return icon ? (
    <Card>
      <HintRow illustration={<IconTile icon={icon} />} {...text} />
    </Card>
  ) : (
    <Card style={{backgroundColor: colors.accentTint}}>
      <HintRow illustration={<FigureOfEight />} {...text} />
    </Card>
  );
}
