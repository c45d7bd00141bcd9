import type {ReactElement} from 'react';
import {Button, ListSection, Sheet, Text} from '../../components/ui';
import {ASR_SCHOOLS} from '../../domain/prayerTimes';
import {useIsTallWindow} from '../../hooks/useIsTallWindow';
import {useLocale} from '../../hooks/useLocale';
import {useSettings} from '../../hooks/useSettings';
import {AsrSchoolRow} from './AsrSchoolRow';
import {ShadowDiagram} from './ShadowDiagram';

export function AsrSchoolSheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useLocale();
  const {calculation} = useSettings();
  const isTallWindow = useIsTallWindow();
  return (
    <Sheet
      title={t('settings.asr.title')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}>
      {isTallWindow && <ShadowDiagram asrSchool={calculation.asrSchool} />}
      <Text color="textMuted">{t('settings.asr.explanation')}</Text>
      <ListSection>
        {ASR_SCHOOLS.map(asrSchool => (
          <AsrSchoolRow key={asrSchool} asrSchool={asrSchool} />
        ))}
      </ListSection>
    </Sheet>
  );
}
