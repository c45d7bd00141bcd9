import {useState} from 'react';
import {
  areFiguresEqual,
  type Metal,
  type ZakatField,
  type ZakatFigures,
} from '../../../domain/zakat/figures';
import {
  createZakatForm,
  EMPTY_ZAKAT_FORM,
  parseZakatForm,
  type ParsedZakatForm,
  type ZakatForm,
} from '../../../domain/zakat/form';
import {useNumberFormat} from '../../../hooks/useNumberFormat';
import {useSavedCalculations} from './useSavedCalculations';

interface ZakatFormState extends ZakatForm, ParsedZakatForm {
  /** True if something is typed and no saved calculation has the same figures. */
  hasUnsavedInput: boolean;
  setText: (field: ZakatField, text: string) => void;
  setNisabBasis: (nisabBasis: Metal) => void;
}

export function useZakatForm(initialFigures: ZakatFigures | undefined): ZakatFormState {
  const {decimalSeparator} = useNumberFormat();
  const calculations = useSavedCalculations();
  const [form, setForm] = useState(() =>
    initialFigures ? createZakatForm(initialFigures, decimalSeparator) : EMPTY_ZAKAT_FORM,
  );
  const parsedForm = parseZakatForm(form, decimalSeparator);
  const {figures} = parsedForm;
  const isBlank = Object.values(form.texts).every(text => text.trim() === '');
  const isSaved = figures !== null && calculations.some(saved => areFiguresEqual(saved, figures));
  return {
    ...form,
    ...parsedForm,
    hasUnsavedInput: !isBlank && !isSaved,
    setText: (field, text) =>
      setForm(current => ({...current, texts: {...current.texts, [field]: text}})),
    setNisabBasis: nisabBasis => setForm(current => ({...current, nisabBasis})),
  };
}
