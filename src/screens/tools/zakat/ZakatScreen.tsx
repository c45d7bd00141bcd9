import {useNavigation, useRoute, type RouteProp} from '@react-navigation/native';
import {useRef, useState, type ReactElement} from 'react';
import {Keyboard, StyleSheet, type TextInput} from 'react-native';
import {DiscardGuard} from '../../../components/DiscardGuard';
import {Button, IconButton, Screen, ScreenHeader, SegmentedControl} from '../../../components/ui';
import {NISAB_GRAMS} from '../../../domain/zakat/calculateZakat';
import {METALS, type ZakatField} from '../../../domain/zakat/figures';
import {useLocale} from '../../../hooks/useLocale';
import type {ToolRoutes} from '../../../navigation/routes/toolRoutes';
import {AmountField} from './AmountField';
import {FormSection} from './FormSection';
import {IntroCard} from './IntroCard';
import {useZakatForm} from './useZakatForm';

export function ZakatScreen(): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  const {params} = useRoute<RouteProp<ToolRoutes, 'Zakat'>>();
  const form = useZakatForm(params?.figures);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const firstInvalidInput = useRef<TextInput>(null);

  function submitForm(): void {
    setIsSubmitted(true);
    if (form.figures) {
      Keyboard.dismiss();
      navigation.navigate('ZakatResult', {figures: form.figures});
    } else {
      firstInvalidInput.current?.focus();
    }
  }

  function renderField(field: ZakatField): ReactElement {
    return (
      <AmountField
        ref={field === form.firstInvalidField ? firstInvalidInput : null}
        field={field}
        text={form.texts[field]}
        result={form.results[field]}
        isSubmitted={isSubmitted}
        onChangeText={text => form.setText(field, text)}
      />
    );
  }

  const historyButton = (
    <IconButton
      icon="history"
      label={t('zakat.history.title')}
      onPress={() => navigation.navigate('ZakatHistory')}
    />
  );
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('zakat.title')}
          subtitle={t('zakat.subtitle')}
          action={historyButton}
        />
      }
      footer={<Button label={t('zakat.calculate')} onPress={submitForm} />}>
      <IntroCard title={t('zakat.introTitle')} message={t('zakat.introMessage')} />
      <FormSection name="nisab">
        <SegmentedControl
          label={t('zakat.sections.nisab.title')}
          options={METALS.map(metal => ({
            value: metal,
            label: t(`zakat.nisabOptions.${metal}`, {grams: NISAB_GRAMS[metal]}),
          }))}
          value={form.nisabBasis}
          onChange={form.setNisabBasis}
          style={styles.nisabControl}
        />
        {renderField('silverPrice')}
        {renderField('goldPrice')}
      </FormSection>
      <FormSection name="money">
        {renderField('cash')}
        {renderField('investments')}
        {renderField('receivables')}
      </FormSection>
      <FormSection name="metals">
        {renderField('silverG')}
        {renderField('goldG')}
      </FormSection>
      <FormSection name="debts">{renderField('debts')}</FormSection>
      <DiscardGuard localeArea="zakat" hasUnsavedInput={form.hasUnsavedInput} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  nisabControl: {width: '100%'},
});
