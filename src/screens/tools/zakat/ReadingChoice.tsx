import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button, Text} from '../../../components/ui';
import {formatFieldText} from '../../../domain/zakat/form';
import {useLocale} from '../../../hooks/useLocale';
import {useNumberFormat} from '../../../hooks/useNumberFormat';
import {createThemedStyles, RADIUS, SPACING} from '../../../theme';

interface ReadingChoiceProps {
  /** The decimal values that an ambiguous text could mean. */
  readings: string[];
  /** Receives the unambiguous text of the selected reading. */
  onSelect: (text: string) => void;
}

export function ReadingChoice({readings, onSelect}: ReadingChoiceProps): ReactElement {
  const styles = useStyles();
  const {t} = useLocale();
  const {decimalSeparator} = useNumberFormat();
  const texts = readings.map(reading => formatFieldText(reading, decimalSeparator));
  return (
    <View style={styles.panel}>
      <Text aria-live="polite" variant="small" font="medium" color="accentText" isCentered>
        {t('zakat.ambiguous')}
      </Text>
      <View style={styles.options}>
        {texts.map(text => (
          <Button
            key={text}
            variant="accent"
            isCompact
            label={text}
            onPress={() => onSelect(text)}
            style={styles.option}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.row,
    backgroundColor: colors.accentTint,
  },
  options: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs},
  option: {flexGrow: 1, flexShrink: 1},
}));
