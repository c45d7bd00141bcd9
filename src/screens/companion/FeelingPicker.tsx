import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, StarEmblem, Text, Touchable, type IconName} from '../../components/ui';
import {FEELINGS, type Feeling} from '../../content/types';
import {useLocale} from '../../hooks/useLocale';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';

const ICON_BY_FEELING: Record<Feeling, IconName> = {
  grateful: 'hand-heart',
  anxious: 'weather-windy',
  tired: 'power-sleep',
  distant: 'weather-fog',
  hopeful: 'sprout',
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
          <StarEmblem icon={ICON_BY_FEELING[feeling]} size={60} />
          <View style={styles.copy}>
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
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.background,
  },
  copy: {flex: 1},
}));
