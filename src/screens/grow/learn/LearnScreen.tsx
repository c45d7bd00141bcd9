import type {ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {StorageGate} from '../../../components/StorageGate';
import {Card, HeroCard, Screen, ScreenHeader, Text} from '../../../components/ui';
import {LESSON_UNITS} from '../../../content/types';
import type {LessonPath} from '../../../domain/grow/lessonPath';
import {useAppContext} from '../../../hooks/useAppContext';
import {useIsLargeText} from '../../../hooks/useFontScale';
import {useLocale} from '../../../hooks/useLocale';
import {SPACING} from '../../../theme';
import {SendToFriendsButton} from '../../friends/SendToFriendsButton';
import {ProgressRing} from '../ProgressRing';
import {NextLessonRow} from './NextLessonRow';
import {UnitSection} from './UnitSection';
import {useLessonPath} from './useLessonPath';

export function LearnScreen(): ReactElement {
  const {t} = useLocale();
  const {stores} = useAppContext();
  const path = useLessonPath();
  return (
    <Screen header={<ScreenHeader title={t('grow.learn.title')} />} isScrollable={false}>
      <StorageGate requiredStores={[stores.lessonProgress]}>
        <FlatList
          data={LESSON_UNITS}
          extraData={path}
          keyExtractor={unit => unit}
          renderItem={({item}) => <UnitSection unit={item} path={path} />}
          initialNumToRender={1}
          ListHeaderComponent={<PathSummary path={path} />}
          contentContainerStyle={styles.list}
        />
      </StorageGate>
    </Screen>
  );
}

function PathSummary({path}: {path: LessonPath}): ReactElement {
  const {t} = useLocale();
  const isLargeText = useIsLargeText();
  const {steps, nextStep, finishedCount} = path;
  return (
    <View style={styles.summary}>
      <HeroCard style={styles.summary}>
        <View style={[styles.progress, !isLargeText && styles.row]}>
          <ProgressRing progress={finishedCount / steps.length} size={64}>
            <Text aria-hidden variant="title" color="onHero" maxScale={1} isCentered>
              {finishedCount}
            </Text>
          </ProgressRing>
          <View style={!isLargeText && styles.textColumn}>
            <Text variant="headline" color="onHero">
              {t('grow.learn.progress', {value: finishedCount, total: steps.length})}
            </Text>
          </View>
        </View>
        {steps.some(({status}) => status === 'locked') && (
          <Text variant="small" color="onHeroMuted">
            {t('grow.learn.rule')}
          </Text>
        )}
        {finishedCount > 0 && (
          <SendToFriendsButton achievement={{type: 'lessons', value: finishedCount}} isCompact />
        )}
      </HeroCard>
      <Card>
        <NextLessonRow step={nextStep} label={t('grow.learn.upNext')} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs},
  summary: {gap: SPACING.md},
  progress: {gap: SPACING.lg},
  row: {flexDirection: 'row', alignItems: 'center'},
  textColumn: {flex: 1},
});
