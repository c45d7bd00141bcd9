import {useNavigation} from '@react-navigation/native';
import {useRef, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ChipScroller} from '../../../components/ChipScroller';
import {StorageGate} from '../../../components/StorageGate';
import {
  Banner,
  Button,
  EmptyState,
  ListSection,
  Screen,
  ScreenHeader,
  StarEmblem,
  SwitchRow,
} from '../../../components/ui';
import {buildShareCard, CARD_TYPES, type CardType} from '../../../domain/tracker/shareCard';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLoadStatus} from '../../../hooks/useLoadStatus';
import {useLocale} from '../../../hooks/useLocale';
import {useTrackerHistory} from '../../../hooks/useTrackerHistory';
import {shareCardImage} from '../../../tasks/tracker/shareCardImage';
import {SPACING} from '../../../theme';
import {SendToFriendsButton} from '../../friends/SendToFriendsButton';
import {CardContent} from './CardContent';
import {CardFrame} from './CardFrame';

export function ShareScreen(): ReactElement {
  const {t} = useLocale();
  const context = useAppContext();
  const history = useTrackerHistory();
  const requiredStores = [context.stores.prayerLogs];
  const cardRef = useRef<View>(null);
  const [cardType, setCardType] = useState<CardType>('streak');
  // Off for everyone by default: otherwise a card without dates would itself reveal a pause.
  const [showsDetails, setShowsDetails] = useState(false);
  const [isSharing, setIsSharing] = useState(false);
  const card = useLoadStatus(requiredStores) === 'ready' ? buildShareCard(history, cardType) : null;

  async function handleShare(): Promise<void> {
    if (cardRef.current) {
      setIsSharing(true);
      await shareCardImage(context, cardRef.current);
      setIsSharing(false);
    }
  }

  const footer = card && (
    <>
      <Button
        label={t('tracker.share.shareImage')}
        icon="share-variant-outline"
        isBusy={isSharing}
        onPress={() => void handleShare()}
      />
      <SendToFriendsButton key={cardType} achievement={card.achievement} />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('common.share')} subtitle={t('tracker.share.subtitle')} />}
      footer={footer}>
      <StorageGate requiredStores={requiredStores}>
        <View style={styles.types}>
          <ChipScroller
            label={t('tracker.share.cardType')}
            options={CARD_TYPES.map(type => ({
              value: type,
              label: t(`tracker.share.types.${type}`),
            }))}
            value={cardType}
            onChange={setCardType}
            rowStyle={styles.typeRow}
          />
        </View>
        {card ? (
          <CardFrame ref={cardRef} type={cardType}>
            <CardContent {...card} details={showsDetails ? card.details : null} />
          </CardFrame>
        ) : (
          <NoCardState cardType={cardType} />
        )}
        {card?.details && (
          <ListSection>
            <SwitchRow
              title={t('tracker.share.showDetails')}
              isOn={showsDetails}
              onChange={setShowsDetails}
            />
          </ListSection>
        )}
        {card?.details === null && (
          <Banner
            tone="info"
            icon="shield-check-outline"
            message={t('tracker.share.detailsHidden')}
          />
        )}
      </StorageGate>
    </Screen>
  );
}

function NoCardState({cardType}: {cardType: CardType}): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<StarEmblem icon="image-outline" />}
      title={t('tracker.share.emptyTitle')}
      message={t(cardType === 'streak' ? 'tracker.share.emptyStreak' : 'tracker.share.emptyRate')}
      action={{
        label: t('tracker.share.emptyAction'),
        onPress: () => navigation.navigate('Tabs', {screen: 'Today'}, {pop: true}),
      }}
    />
  );
}

const styles = StyleSheet.create({
  types: {marginHorizontal: -SPACING.lg},
  typeRow: {justifyContent: 'center'},
});
