import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip, Text} from '../../../components/ui';
import {PRESET_TARGETS} from '../../../domain/tasbih/counter';
import {useAppContext} from '../../../hooks/useAppContext';
import {useIsLargeText} from '../../../hooks/useFontScale';
import {useLocale} from '../../../hooks/useLocale';
import {changeCounter} from '../../../tasks/tools/tasbihCounter';
import {SPACING} from '../../../theme';
import {TargetSheet} from './TargetSheet';
import {useCounterValue} from './useTasbih';

export function TargetPicker(): ReactElement {
  const context = useAppContext();
  const {t} = useLocale();
  const target = useCounterValue(counter => counter.target);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const isCustom = !PRESET_TARGETS.includes(target);
  return (
    <View role="radiogroup" aria-label={t('tasbih.target.label')} style={styles.row}>
      <Text aria-hidden variant="small" color="textMuted" maxScale={1.3}>
        {t('tasbih.target.label')}
      </Text>
      {PRESET_TARGETS.map(presetTarget => (
        <Chip
          key={presetTarget}
          label={String(presetTarget)}
          isSelected={presetTarget === target}
          onPress={() => changeCounter(context, {target: presetTarget})}
        />
      ))}
      <Chip
        label={
          isCustom && !isLargeText
            ? t('tasbih.target.customValue', {target})
            : t('tasbih.target.custom')
        }
        isSelected={isCustom}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <TargetSheet initialTarget={target} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
});
