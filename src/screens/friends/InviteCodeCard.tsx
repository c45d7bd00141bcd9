import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {HeroCard, IconButton, Text} from '../../components/ui';
import {formatInviteCode} from '../../domain/community/inviteCode';
import {useAppContext} from '../../hooks/useAppContext';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {useLocale} from '../../hooks/useLocale';
import {reportFailure} from '../../tasks/reportFailure';
import {SPACING} from '../../theme';

export function InviteCodeCard({inviteCode}: {inviteCode: string}): ReactElement {
  const {t} = useLocale();
  const context = useAppContext();
  const isNarrow = useIsNarrowWindow();

  function copyCode(): void {
    context.services.clipboard.copyText(inviteCode);
    context.stores.snackbar.showSnackbar({message: t('friends.invite.copied')});
  }

  function shareCode(): void {
    context.services.shareSheet
      .shareText(t('friends.invite.invitation', {code: formatInviteCode(inviteCode, '-')}))
      .catch((error: unknown) => reportFailure(context, error));
  }

  return (
    <HeroCard style={styles.card}>
      <View style={styles.textColumn}>
        <Text variant="small" color="onHeroMuted">
          {t('friends.invite.title')}
        </Text>
        <Text
          variant="title"
          size={isNarrow ? 22 : undefined}
          color="onHero"
          direction="ltr"
          maxScale={1.3}
          style={styles.code}>
          {formatInviteCode(inviteCode, ' ')}
        </Text>
      </View>
      <View style={styles.actions}>
        <IconButton
          variant="onHero"
          icon="content-copy"
          label={t('friends.invite.copy')}
          onPress={copyCode}
        />
        <IconButton
          variant="onHero"
          icon="share-variant-outline"
          label={t('friends.invite.share')}
          onPress={shareCode}
        />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  textColumn: {flexGrow: 1, alignItems: 'flex-start'},
  code: {letterSpacing: 2},
  actions: {flexDirection: 'row', gap: SPACING.sm},
});
