import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View, type ViewStyle} from 'react-native';
import {Icon, Text, Touchable} from '../../../components/ui';
import {getAuthoredText} from '../../../content/authoredText';
import type {LessonStep} from '../../../domain/grow/lessonPath';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLocale} from '../../../hooks/useLocale';
import {createThemedStyles, RADIUS, SIZE, SPACING} from '../../../theme';
import {LessonNode} from './LessonNode';
import {UnlockHint} from './UnlockHint';

interface LessonRowProps {
  step: LessonStep;
  /** The step that the lower connector leads to; undefined at the end of a unit. */
  followingStep: LessonStep | undefined;
  isNext: boolean;
  showsUnlockHint: boolean;
}

export function LessonRow({
  step,
  followingStep,
  isNext,
  showsUnlockHint,
}: LessonRowProps): ReactElement {
  const styles = useStyles();
  const {t, language} = useLocale();
  const {snackbar} = useAppContext().stores;
  const navigation = useNavigation();
  const {lesson, status} = step;
  const title = getAuthoredText(lesson, language);
  const isLocked = status === 'locked';

  const getConnectorStyle = (target: LessonStep): ViewStyle =>
    target.status === 'locked' ? styles.lockedConnector : styles.unlockedConnector;
  const handlePress = (): void =>
    isLocked
      ? snackbar.showSnackbar({message: t('grow.learn.rule')})
      : navigation.navigate('Lesson', {lessonId: lesson.id});

  return (
    <Touchable
      aria-label={`${title}, ${t(`grow.learn.statuses.${status}`)}`}
      onPress={handlePress}
      style={[styles.row, isNext && !isLocked && styles.nextRow]}>
      <View style={styles.timeline}>
        <View style={[styles.connector, getConnectorStyle(step)]} />
        <LessonNode step={step} size={34} />
        <View style={[styles.connector, followingStep && getConnectorStyle(followingStep)]} />
      </View>
      <View style={styles.textColumn}>
        <Text font={isLocked ? 'medium' : 'bold'} color={isLocked ? 'textMuted' : 'text'}>
          {title}
        </Text>
        {showsUnlockHint && <UnlockHint step={step} />}
        {status === 'open' && (
          <Text variant="small" color="textMuted">
            {lesson.summary[language]}
          </Text>
        )}
      </View>
      {!isLocked && <Icon name="chevron-right" color="outline" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.row,
  },
  nextRow: {backgroundColor: colors.primaryTint},
  timeline: {width: SIZE.touchTarget, alignSelf: 'stretch', alignItems: 'center'},
  connector: {flex: 1, width: 2},
  lockedConnector: {backgroundColor: colors.border},
  unlockedConnector: {backgroundColor: colors.primary},
  textColumn: {flex: 1, paddingVertical: 10},
}));
