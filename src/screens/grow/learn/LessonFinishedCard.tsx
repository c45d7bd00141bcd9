import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, Divider, StarEmblem, Text} from '../../../components/ui';
import type {LessonPath} from '../../../domain/grow/lessonPath';
import {useLocale} from '../../../hooks/useLocale';
import {SPACING} from '../../../theme';
import {SendToFriendsButton} from '../../friends/SendToFriendsButton';
import {NextLessonRow} from './NextLessonRow';

export function LessonFinishedCard({path}: {path: LessonPath}): ReactElement {
  const {t} = useLocale();
  const {steps, nextStep, finishedCount} = path;
  return (
    <Card style={styles.card}>
      <StarEmblem icon="check-bold" size={96} />
      <View aria-live="polite" collapsable={false}>
        <Text role="heading" variant="headline" isCentered>
          {t('grow.learn.finishedTitle')}
        </Text>
        <Text color="textMuted" isCentered>
          {t('grow.learn.progress', {value: finishedCount, total: steps.length})}
        </Text>
      </View>
      <SendToFriendsButton achievement={{type: 'lessons', value: finishedCount}} isCompact />
      <Divider />
      <NextLessonRow step={nextStep} label={t('grow.learn.upNext')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md},
});
