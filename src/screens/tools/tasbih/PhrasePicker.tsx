import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ChipScroller} from '../../../components/ChipScroller';
import {IconButton} from '../../../components/ui';
import type {TasbihPhrase} from '../../../domain/tasbih/phrase';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLocale} from '../../../hooks/useLocale';
import {selectPhrase} from '../../../tasks/tools/tasbihPhrases';
import {SPACING} from '../../../theme';
import {PhraseSheet} from './PhraseSheet';

const MAX_CHIP_LABEL_LENGTH = 32;

function truncateLabel(label: string): string {
  const characters = [...label];
  return characters.length > MAX_CHIP_LABEL_LENGTH
    ? `${characters.slice(0, MAX_CHIP_LABEL_LENGTH).join('')}…`
    : label;
}

interface PhrasePickerProps {
  phrases: TasbihPhrase[];
  activePhraseId: string;
}

export function PhrasePicker({phrases, activePhraseId}: PhrasePickerProps): ReactElement {
  const context = useAppContext();
  const {t, language} = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [draft, setDraft] = useState('');
  return (
    <View style={styles.row}>
      <ChipScroller
        label={t('tasbih.phrases.label')}
        options={phrases.map(({id, name}) => ({value: id, label: truncateLabel(name[language])}))}
        value={activePhraseId}
        onChange={phraseId => selectPhrase(context, phraseId)}
        leading={
          <IconButton
            icon="plus"
            variant="tonal"
            label={t('tasbih.phrases.title')}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <PhraseSheet draft={draft} onChangeDraft={setDraft} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingTop: SPACING.xs},
});
