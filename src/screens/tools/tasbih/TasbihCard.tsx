import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {getRoundProgress} from '../../../domain/tasbih/counter';
import {useLocale} from '../../../hooks/useLocale';
import {TOOL_ARTWORK_SIZE, ToolCard} from '../ToolCard';
import {BeadRing} from './BeadRing';
import {CountDisc} from './CountDisc';
import {useCounterValue} from './useTasbih';

export function TasbihCard(): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  const count = useCounterValue(counter => counter.count);
  const target = useCounterValue(counter => counter.target);
  const {roundNumber} = getRoundProgress({count, target});
  const progress =
    roundNumber > 1
      ? t('tasbih.card.laterRound', {value: count, round: roundNumber})
      : t('tasbih.card.firstRound', {value: count, target});
  return (
    <ToolCard
      title={t('tasbih.title')}
      summary={count === 0 ? t('tasbih.card.idle') : progress}
      onPress={() => navigation.navigate('Tasbih')}
      artwork={
        <BeadRing size={TOOL_ARTWORK_SIZE} count={count} target={target}>
          <CountDisc ringSize={TOOL_ARTWORK_SIZE} count={count} />
        </BeadRing>
      }
    />
  );
}
