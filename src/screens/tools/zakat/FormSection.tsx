import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, IconTile, Text, type IconName} from '../../../components/ui';
import {useLocale} from '../../../hooks/useLocale';
import {SPACING} from '../../../theme';

const SECTION_ICONS = {
  nisab: 'scale-balance',
  money: 'wallet-outline',
  metals: 'gold',
  debts: 'receipt-text-minus-outline',
} satisfies Record<string, IconName>;

interface FormSectionProps {
  name: keyof typeof SECTION_ICONS;
  children: ReactNode;
}

/** A card whose fields share a row where they fit. */
export function FormSection({name, children}: FormSectionProps): ReactElement {
  const {t} = useLocale();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile
          icon={SECTION_ICONS[name]}
          variant={name === 'metals' ? 'accentTonal' : 'tonal'}
        />
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {t(`zakat.sections.${name}.title`)}
          </Text>
          <Text variant="small" color="textMuted">
            {t(`zakat.sections.${name}.subtitle`)}
          </Text>
        </View>
      </View>
      <View style={styles.fields}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md},
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  titles: {flex: 1},
  fields: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
});
