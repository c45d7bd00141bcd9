import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, IconButton, Sheet} from '../../components/ui';
import type {Feeling} from '../../content/types';
import {selectCheckInResponse} from '../../domain/companion/checkIn';
import {useLocale} from '../../hooks/useLocale';
import {useNow} from '../../hooks/useNow';
import {usePrayerCalendar} from '../../hooks/useSettings';
import {SPACING} from '../../theme';
import {Callout} from '../grow/content/Callout';
import {PassageHero} from '../grow/content/PassageHero';
import {FeelingPicker} from './FeelingPicker';

export function CheckInSheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useLocale();
  const [feeling, setFeeling] = useState<Feeling | null>(null);
  const [offset, setOffset] = useState(0);
  const footer = (
    <View style={styles.actions}>
      <IconButton
        icon="chevron-left"
        label={t('companion.checkIn.changeFeeling')}
        onPress={() => setFeeling(null)}
      />
      <Button
        label={t('companion.checkIn.another')}
        icon="refresh"
        variant="tonal"
        onPress={() => setOffset(offset + 1)}
        style={styles.mainAction}
      />
    </View>
  );
  return (
    <Sheet
      title={t(feeling ? `companion.checkIn.responses.${feeling}` : 'companion.checkIn.title')}
      subtitle={feeling ? undefined : t('companion.checkIn.subtitle')}
      footer={feeling && footer}
      onClose={onClose}>
      {feeling ? (
        <CheckInResponse feeling={feeling} offset={offset} />
      ) : (
        <FeelingPicker onSelect={setFeeling} />
      )}
    </Sheet>
  );
}

function CheckInResponse({feeling, offset}: {feeling: Feeling; offset: number}): ReactElement {
  const {t, language} = useLocale();
  const date = usePrayerCalendar().getDate(useNow());
  const {passage, step} = selectCheckInResponse(feeling, date, offset);
  return (
    <>
      <PassageHero entry={passage} label={t(`grow.kinds.${passage.kind}`)} />
      <Callout
        icon="shoe-print"
        variant="accentTonal"
        title={t('companion.checkIn.step')}
        message={step[language]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  mainAction: {flex: 1},
});
