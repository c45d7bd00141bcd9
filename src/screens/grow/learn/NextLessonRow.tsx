import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/ui';
import {getAuthoredText} from '../../../content/authoredText';
import type {LessonStep} from '../../../domain/grow/lessonPath';
import {useIsLargeText} from '../../../hooks/useFontScale';
import {useLocale} from '../../../hooks/useLocale';
import {SPACING} from '../../../theme';
import {CardLabel} from '../content/CardLabel';
import {ReadLessonButton} from './ReadLessonButton';
import {UnlockHint} from './UnlockHint';

interface NextLessonRowProps {
  /** Undefined once every lesson is finished. */
  step: LessonStep | undefined;
  label: string;
}

export function NextLessonRow({step, label}: NextLessonRowProps): ReactElement {
  const {t, language} = useLocale();
  const isLargeText = useIsLargeText();
  if (!step) {
    return (
      <View>
        <CardLabel label={t('grow.learn.title')} />
        <Text variant="heading">{t('grow.learn.allFinishedTitle')}</Text>
        <Text variant="small" color="textMuted">
          {t('grow.learn.allFinishedMessage')}
        </Text>
      </View>
    );
  }
  return (
    <View style={[styles.container, !isLargeText && styles.row]}>
      <View style={!isLargeText && styles.textColumn}>
        <CardLabel label={label} />
        <Text variant="heading">{getAuthoredText(step.lesson, language)}</Text>
        {step.status === 'locked' && <UnlockHint step={step} />}
      </View>
      {step.status !== 'locked' && <ReadLessonButton lesson={step.lesson} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.sm},
  row: {flexDirection: 'row', alignItems: 'center'},
  textColumn: {flex: 1},
});
