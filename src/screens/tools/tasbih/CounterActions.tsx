import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, Dialog, IconButton} from '../../../components/ui';
import type {TasbihPhrase} from '../../../domain/tasbih/phrase';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLocale} from '../../../hooks/useLocale';
import {changeCounter, undoTap} from '../../../tasks/tools/tasbihCounter';
import {saveCount} from '../../../tasks/tools/tasbihHistory';
import {SPACING} from '../../../theme';
import {useCounterValue} from './useTasbih';

export function CounterActions({phrase}: {phrase: TasbihPhrase}): ReactElement {
  const context = useAppContext();
  const {t} = useLocale();
  const isZero = useCounterValue(counter => counter.count === 0);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <View style={styles.row}>
      <IconButton
        icon="undo"
        label={t('tasbih.undo')}
        isDisabled={isZero}
        onPress={() => undoTap(context)}
      />
      <Button
        variant="tonal"
        label={t('tasbih.reset.action')}
        isDisabled={isZero}
        onPress={() => setIsDialogOpen(true)}
        style={styles.button}
      />
      <Button
        label={t('common.save')}
        isDisabled={isZero}
        onPress={() => void saveCount(context, phrase)}
        style={styles.button}
      />
      {isDialogOpen && <ResetDialog onClose={() => setIsDialogOpen(false)} />}
    </View>
  );
}

function ResetDialog({onClose}: {onClose: () => void}): ReactElement {
  const context = useAppContext();
  const {t} = useLocale();
  const count = useCounterValue(counter => counter.count);

  function resetCount(): void {
    changeCounter(context, {count: 0});
    onClose();
  }

  return (
    <Dialog
      title={t('tasbih.reset.title')}
      message={t('tasbih.reset.message', {value: count})}
      onClose={onClose}>
      <Button variant="danger" label={t('tasbih.reset.confirm')} onPress={resetCount} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  button: {flexGrow: 1, flexShrink: 1},
});
