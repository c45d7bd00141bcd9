import type {ReactElement} from 'react';
import {View} from 'react-native';
import {GradientFill, Icon, Text, Touchable, type IconName} from '../../components/ui';
import {FEELINGS, type Feeling} from '../../content/types';
import {useLocale} from '../../hooks/useLocale';
import {createThemedStyles, RADIUS, SPACING, type GradientName} from '../../theme';

const FEELING_APPEARANCE: Record<Feeling, {icon: IconName; gradient: GradientName}> = {
  grateful: {icon: 'hand-heart', gradient: 'day'},
  anxious: {icon: 'weather-windy', gradient: 'sunset'},
  tired: {icon: 'power-sleep', gradient: 'night'},
  distant: {icon: 'weather-fog', gradient: 'dawn'},
  hopeful: {icon: 'sprout', gradient: 'day'},
};

export function FeelingPicker({onSelect}: {onSelect: (feeling: Feeling) => void}): ReactElement {
  const styles = useStyles();
  const {t} = useLocale();
  return (
    <View style={styles.list}>
      {FEELINGS.map(feeling => (
        <Touchable
          key={feeling}
          aria-label={t(`companion.checkIn.feelings.${feeling}`)}
          onPress={() => onSelect(feeling)}
          style={styles.option}>
          <View style={styles.tile}>
            <GradientFill gradient={FEELING_APPEARANCE[feeling].gradient} />
            <Icon name={FEELING_APPEARANCE[feeling].icon} size={28} color="onHeroAccent" />
          </View>
          <View style={styles.textColumn}>
            <Text variant="heading">{t(`companion.checkIn.feelings.${feeling}`)}</Text>
            <Text variant="small" color="textMuted">
              {t(`companion.checkIn.descriptions.${feeling}`)}
            </Text>
          </View>
          <Icon name="chevron-right" color="outline" />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: {gap: SPACING.sm},
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.background,
  },
  tile: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.row,
    overflow: 'hidden',
  },
  textColumn: {flex: 1},
}));
