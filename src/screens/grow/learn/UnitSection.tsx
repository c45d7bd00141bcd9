import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, HeroCard, IconTile, Text} from '../../../components/ui';
import type {LessonUnit} from '../../../content/types';
import type {LessonPath} from '../../../domain/grow/lessonPath';
import {useLocale} from '../../../hooks/useLocale';
import {RADIUS, SPACING} from '../../../theme';
import {LessonRow} from './LessonRow';
import {UNIT_APPEARANCE} from './unitAppearance';

export function UnitSection({unit, path}: {unit: LessonUnit; path: LessonPath}): ReactElement {
  const {t} = useLocale();
  const {icon, gradient} = UNIT_APPEARANCE[unit];
  const steps = path.steps.filter(({lesson}) => lesson.unit === unit);
  const finishedCount = steps.filter(({status}) => status === 'finished').length;
  const firstLockedStep = path.steps.find(({status}) => status === 'locked');
  return (
    <Card style={styles.card}>
      <HeroCard gradient={gradient} patternSize={200} style={styles.header}>
        <IconTile icon={icon} variant="onHero" />
        <View style={styles.titles}>
          <Text role="heading" variant="heading" color="onHero">
            {t(`grow.learn.units.${unit}`)}
          </Text>
          <Text variant="small" color="onHeroAccent">
            {t('grow.fraction', {value: finishedCount, total: steps.length})}
          </Text>
        </View>
      </HeroCard>
      {steps.map((step, index) => (
        <LessonRow
          key={step.lesson.id}
          step={step}
          followingStep={steps[index + 1]}
          isNext={step === path.nextStep}
          showsUnlockHint={step === firstLockedStep}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 6},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.row,
  },
  titles: {flex: 1},
});
