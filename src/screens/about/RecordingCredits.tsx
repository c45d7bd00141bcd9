import type {ReactElement} from 'react';
import soundManifest from '../../../assets/sounds/manifest.json';
import {ListSection} from '../../components/ui';
import {useLocale} from '../../hooks/useLocale';
import {useAvailableSounds} from '../alerts/useAvailableSounds';
import {CreditRow} from './CreditRow';

/** A `local` recording is not distributed, so it is credited only in a build that contains it. */
export function RecordingCredits(): ReactElement {
  const {t} = useLocale();
  const availableSounds: readonly string[] = useAvailableSounds() ?? [];
  const recordings = soundManifest
    .filter(({sourceUrl}) => sourceUrl !== null)
    .filter(({name, distribution}) => distribution !== 'local' || availableSounds.includes(name));
  return (
    <ListSection title={t('about.recordings.title')} footnote={t('about.recordings.footnote')}>
      {recordings.map(({name, title, author, sourceUrl, license}) => (
        <CreditRow
          key={name}
          title={title}
          source={`${author}\n${sourceUrl}`}
          terms={license}
          direction="ltr"
        />
      ))}
    </ListSection>
  );
}
