import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, GradientFill, Icon, Text, Touchable} from '../../../components/ui';
import {ADHKAR_SET_NAMES, type AdhkarSetName} from '../../../content/types';
import {useIsLargeText} from '../../../hooks/useFontScale';
import {useLocale} from '../../../hooks/useLocale';
import {RADIUS, SPACING} from '../../../theme';
import {CardLabel} from '../content/CardLabel';
import {ADHKAR_APPEARANCE} from './adhkarAppearance';
import {useAdhkarSession} from './useAdhkarSession';

export function AdhkarCard(): ReactElement {
  const {t} = useLocale();
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      <CardLabel label={t('grow.adhkar.title')} />
      <View style={[styles.tiles, !isLargeText && styles.row]}>
        {ADHKAR_SET_NAMES.map(setName => (
          <View key={setName} style={!isLargeText && styles.column}>
            <AdhkarTile setName={setName} />
          </View>
        ))}
      </View>
    </Card>
  );
}

function AdhkarTile({setName}: {setName: AdhkarSetName}): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  const {duas, position} = useAdhkarSession(setName);
  const {icon, gradient} = ADHKAR_APPEARANCE[setName];
  const isFinished = position.duaIndex >= duas.length;
  const progress = isFinished
    ? t('grow.adhkar.finished')
    : t('grow.fraction', {value: position.duaIndex, total: duas.length});
  return (
    <Touchable
      aria-label={`${t(`grow.adhkar.titles.${setName}`)}, ${progress}`}
      onPress={() => navigation.navigate('Adhkar', {setName})}
      style={styles.tile}>
      <GradientFill gradient={gradient} />
      <View style={styles.icon}>
        <Icon name={isFinished ? 'check-decagram' : icon} size={28} color="onHeroAccent" />
      </View>
      <Text variant="small" font="bold" color="onHero" isCentered>
        {t(`grow.adhkar.sets.${setName}`)}
      </Text>
      <Text variant="caption" color="onHeroMuted" isCentered>
        {progress}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm},
  tiles: {gap: SPACING.sm},
  row: {flexDirection: 'row'},
  column: {flex: 1},
  tile: {flexGrow: 1, paddingVertical: SPACING.md, borderRadius: RADIUS.row, overflow: 'hidden'},
  icon: {alignSelf: 'center', marginBottom: SPACING.xs},
});
