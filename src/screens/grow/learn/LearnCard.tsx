import {useNavigation} from '@react-navigation/native';
import {Fragment, type ReactElement} from 'react';
import {View} from 'react-native';
import {Card, Icon, Touchable} from '../../../components/ui';
import type {LessonPath, LessonStep} from '../../../domain/grow/lessonPath';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLoadStatus} from '../../../hooks/useLoadStatus';
import {useLocale} from '../../../hooks/useLocale';
import {createThemedStyles, SIZE, SPACING} from '../../../theme';
import {LessonNode} from './LessonNode';
import {NextLessonRow} from './NextLessonRow';
import {useLessonPath} from './useLessonPath';

const VISIBLE_STEP_COUNT = 7;

/** Returns a window of the path, centered on the next lesson where its ends allow. */
function listVisibleSteps({steps, nextStep}: LessonPath): LessonStep[] {
  const centerIndex = nextStep ? steps.indexOf(nextStep) : steps.length;
  const endIndex = Math.max(VISIBLE_STEP_COUNT, centerIndex + Math.ceil(VISIBLE_STEP_COUNT / 2));
  return steps.slice(0, endIndex).slice(-VISIBLE_STEP_COUNT);
}

export function LearnCard(): ReactElement | null {
  const styles = useStyles();
  const {t} = useLocale();
  const navigation = useNavigation();
  const loadStatus = useLoadStatus([useAppContext().stores.lessonProgress]);
  const path = useLessonPath();
  if (loadStatus !== 'ready') {
    return null;
  }
  const {nextStep, steps} = path;
  return (
    <Card style={styles.card}>
      <NextLessonRow
        step={nextStep}
        label={t('grow.learn.cardTitle', {
          value: nextStep?.lessonNumber ?? steps.length,
          total: steps.length,
        })}
      />
      <Touchable
        aria-label={t('grow.learn.openPath')}
        onPress={() => navigation.navigate('Learn')}
        style={styles.path}>
        {listVisibleSteps(path).map((step, index) => (
          <Fragment key={step.lesson.id}>
            {index > 0 && (
              <View
                style={[styles.connector, step.status !== 'locked' && styles.unlockedConnector]}
              />
            )}
            <LessonNode step={step} size={28} />
          </Fragment>
        ))}
        <View style={styles.chevron}>
          <Icon name="chevron-right" color="outline" />
        </View>
      </Touchable>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {gap: SPACING.xs, paddingTop: 14, paddingBottom: SPACING.sm},
  path: {minHeight: SIZE.touchTarget, flexDirection: 'row', alignItems: 'center'},
  connector: {flex: 1, height: 2, backgroundColor: colors.border},
  unlockedConnector: {backgroundColor: colors.primary},
  chevron: {marginStart: SPACING.sm, marginEnd: -SPACING.xs},
}));
