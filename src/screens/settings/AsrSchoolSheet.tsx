import type {ReactElement} from 'react';
import {Button, ListSection, Sheet, Text} from '../../components/ui';
import {ASR_SCHOOLS} from '../../domain/prayerTimes';
import {useLocale} from '../../hooks/useLocale';
import {AsrSchoolRow} from './AsrSchoolRow';

export function AsrSchoolSheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useLocale();
  return (
    <Sheet
      title={t('settings.asr.title')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}>
      <Text color="textMuted">{t('settings.asr.explanation')}</Text>
      <ListSection>
        {ASR_SCHOOLS.map(asrSchool => (
          <AsrSchoolRow key={asrSchool} asrSchool={asrSchool} />
        ))}
      </ListSection>
    </Sheet>
  );
}
