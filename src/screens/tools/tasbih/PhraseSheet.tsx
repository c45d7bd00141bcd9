import {useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {Button, IconButton, ListRow, ListSection, Sheet, TextField} from '../../../components/ui';
import {MAX_PHRASE_LENGTH, parseCustomPhrase} from '../../../domain/tasbih/phrase';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLocale} from '../../../hooks/useLocale';
import {addPhrase, removePhrase} from '../../../tasks/tools/tasbihPhrases';

interface PhraseSheetProps {
  /** Held by the parent, so closing the sheet keeps what was typed. */
  draft: string;
  onChangeDraft: (draft: string) => void;
  onClose: () => void;
}

export function PhraseSheet({draft, onChangeDraft, onClose}: PhraseSheetProps): ReactElement {
  const context = useAppContext();
  const {t, language} = useLocale();
  const addedPhrases = useStore(context.stores.tasbihPhrases, state => state.data);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = parseCustomPhrase(draft);
  const error =
    result.status === 'tooLong' || (result.status === 'empty' && isSubmitted)
      ? t(`tasbih.phrases.errors.${result.status}`, {max: MAX_PHRASE_LENGTH})
      : undefined;

  function submitPhrase(): void {
    setIsSubmitted(true);
    if (result.status === 'valid') {
      addPhrase(context, result.phrase);
      onChangeDraft('');
      onClose();
    }
  }

  return (
    <Sheet
      title={t('tasbih.phrases.title')}
      subtitle={t('tasbih.phrases.subtitle')}
      onClose={onClose}>
      <TextField
        label={t('tasbih.phrases.field')}
        value={draft}
        error={error}
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={onChangeDraft}
        onSubmitEditing={submitPhrase}
      />
      <Button icon="plus" label={t('tasbih.phrases.add')} onPress={submitPhrase} />
      {addedPhrases.length > 0 && (
        <ListSection title={t('tasbih.phrases.added')}>
          {addedPhrases.map(phrase => (
            <ListRow
              key={phrase.id}
              title={phrase.name[language]}
              trailing={
                <IconButton
                  icon="trash-can-outline"
                  variant="muted"
                  label={t('tasbih.phrases.remove', {phrase: phrase.name[language]})}
                  onPress={() => void removePhrase(context, phrase)}
                />
              }
            />
          ))}
        </ListSection>
      )}
    </Sheet>
  );
}
