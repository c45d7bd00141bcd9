import {useState, type ReactElement} from 'react';
import {Button, Sheet, TextField} from '../../../components/ui';
import {parseWholeNumber} from '../../../domain/numberInput';
import {TARGET_RANGE} from '../../../domain/tasbih/counter';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLocale} from '../../../hooks/useLocale';
import {changeCounter} from '../../../tasks/tools/tasbihCounter';

interface TargetSheetProps {
  initialTarget: number;
  onClose: () => void;
}

export function TargetSheet({initialTarget, onClose}: TargetSheetProps): ReactElement {
  const context = useAppContext();
  const {t} = useLocale();
  const [text, setText] = useState(String(initialTarget));
  const result = parseWholeNumber(text, TARGET_RANGE);

  function submitTarget(): void {
    if (result.status === 'valid') {
      changeCounter(context, {target: result.value});
      onClose();
    }
  }

  return (
    <Sheet
      title={t('tasbih.target.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('tasbih.target.confirm')}
          isDisabled={result.status !== 'valid'}
          onPress={submitTarget}
        />
      }>
      <TextField
        label={t('tasbih.target.field')}
        value={text}
        hint={t('tasbih.target.hint', TARGET_RANGE)}
        error={result.status === 'invalid' ? t('tasbih.target.error', TARGET_RANGE) : undefined}
        direction="ltr"
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        onChangeText={setText}
        onSubmitEditing={submitTarget}
      />
    </Sheet>
  );
}
