import {useState, type ReactElement, type Ref} from 'react';
import {StyleSheet, View, type TextInput} from 'react-native';
import {TextField} from '../../../components/ui';
import type {ZakatField} from '../../../domain/zakat/figures';
import type {FieldResult} from '../../../domain/zakat/form';
import {useFontScale} from '../../../hooks/useFontScale';
import {useLocale} from '../../../hooks/useLocale';
import {SPACING} from '../../../theme';
import {ReadingChoice} from './ReadingChoice';

/** Below this width, before the font scale, a field takes a row of its own. */
const MIN_FIELD_WIDTH = 140;
const SPECIFIC_REASONS = ['malformedGrouping', 'negative', 'tooLarge', 'tooLong'] as const;
const WEIGHT_FIELDS: ZakatField[] = ['silverG', 'goldG'];
const PRICE_FIELDS: ZakatField[] = ['silverPrice', 'goldPrice'];

type ErrorName = (typeof SPECIFIC_REASONS)[number] | 'notANumber' | 'priceRequired';

/** A missing price waits for submission. Grouping waits for blur, since "10 0" precedes "10 000". */
function findVisibleError(
  result: FieldResult,
  isSubmitted: boolean,
  isEditing: boolean,
): ErrorName | undefined {
  if (result.status === 'priceRequired' && isSubmitted) {
    return 'priceRequired';
  }
  if (result.status !== 'invalid') {
    return undefined;
  }
  if (result.reason === 'malformedGrouping' && isEditing && !isSubmitted) {
    return undefined;
  }
  return SPECIFIC_REASONS.find(reason => reason === result.reason) ?? 'notANumber';
}

interface AmountFieldProps {
  field: ZakatField;
  text: string;
  result: FieldResult;
  isSubmitted: boolean;
  onChangeText: (text: string) => void;
  ref: Ref<TextInput>;
}

export function AmountField({
  field,
  text,
  result,
  isSubmitted,
  onChangeText,
  ref,
}: AmountFieldProps): ReactElement {
  const {t} = useLocale();
  const minWidth = MIN_FIELD_WIDTH * useFontScale();
  const [isEditing, setIsEditing] = useState(false);
  const errorName = findVisibleError(result, isSubmitted, isEditing);
  const optionalPlaceholder = PRICE_FIELDS.includes(field) ? t('zakat.optional') : '0';
  return (
    <View style={[styles.field, {flexBasis: field === 'cash' ? '100%' : minWidth}]}>
      <TextField
        ref={ref}
        label={t(`zakat.fields.${field}`)}
        value={text}
        placeholder={result.status === 'priceRequired' ? t('zakat.required') : optionalPlaceholder}
        suffix={WEIGHT_FIELDS.includes(field) ? t('zakat.gramUnit') : undefined}
        error={errorName && t(`zakat.errors.${errorName}`)}
        direction="ltr"
        inputMode="decimal"
        returnKeyType="done"
        onChangeText={nextText => {
          setIsEditing(true);
          onChangeText(nextText);
        }}
        onBlur={() => setIsEditing(false)}
      />
      {result.status === 'ambiguous' && (
        <ReadingChoice
          readings={[result.groupedValue, result.decimalValue]}
          onSelect={onChangeText}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {flexGrow: 1, flexShrink: 1, gap: SPACING.sm},
});
