import {useState, type ReactElement} from 'react';
import {Banner} from '../../components/ui';
import {findOpenPause} from '../../domain/tracker/trackingPause';
import {useLocale} from '../../hooks/useLocale';
import {useTrackerHistory} from '../../hooks/useTrackerHistory';
import {EndPauseSheet} from './EndPauseSheet';
import {formatPauseStart} from './trackerFormats';

export function PauseBanner(): ReactElement | null {
  const locale = useLocale();
  const pause = findOpenPause(useTrackerHistory().pauses);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!pause) {
    return null;
  }
  return (
    <>
      <Banner
        tone="info"
        icon="pause-circle-outline"
        title={locale.t('tracker.pause.active')}
        message={formatPauseStart(locale, pause)}
        action={{label: locale.t('tracker.pause.resume'), onPress: () => setIsSheetOpen(true)}}
      />
      {isSheetOpen && <EndPauseSheet pause={pause} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
