import {memo, type ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {Card} from '../../../components/ui';
import type {Dua} from '../../../content/types';
import {useIsTallWindow} from '../../../hooks/useIsTallWindow';
import {useLocale} from '../../../hooks/useLocale';
import {DURATION_MS, SPACING} from '../../../theme';
import {ContentHeader} from '../content/ContentHeader';
import {isLongPassage, QuotationView} from '../content/QuotationView';
import {StarDivider} from './StarDivider';

export const AdhkarPage = memo(function AdhkarPage({dua}: {dua: Dua}): ReactElement {
  const {language} = useLocale();
  const hasSpareHeight = useIsTallWindow() && !isLongPassage(dua);
  return (
    <ScrollView key={dua.id} contentContainerStyle={styles.page}>
      <Card style={styles.card}>
        <ContentHeader entry={dua} label={dua.title[language]} />
        <Animated.View entering={FadeIn.duration(DURATION_MS.medium)} style={styles.quotation}>
          {hasSpareHeight && <StarDivider />}
          <QuotationView quotation={dua} isEnlarged={hasSpareHeight} />
          {hasSpareHeight && <StarDivider />}
        </Animated.View>
      </Card>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  page: {flexGrow: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm},
  card: {flexGrow: 1},
  quotation: {flexGrow: 1, justifyContent: 'center', gap: SPACING.lg},
});
