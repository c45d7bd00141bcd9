import type {ReactNode} from 'react';
import {Banner} from '../../../components/ui';
import type {Message} from '../../../domain/community/message';
import {isCurrentNudge} from '../../../domain/community/nudge';
import {useLocale} from '../../../hooks/useLocale';
import {useTrackerHistory} from '../../../hooks/useTrackerHistory';
import {formatNudgeTitle} from '../../../tasks/community/messageText';
import {useAgeFormatter} from '../useAgeFormatter';
import {usePrayedAction} from './usePrayedAction';

export function CurrentNudgeBanner({messages}: {messages: Message[]}): ReactNode {
  const locale = useLocale();
  const formatAge = useAgeFormatter();
  const history = useTrackerHistory();
  const prayedAction = usePrayedAction(history.currentSlot);
  const nudge = messages.find(message => isCurrentNudge(message, history));
  return (
    nudge && (
      <Banner
        icon="bell-ring-outline"
        title={formatNudgeTitle(locale, nudge.fromDisplayName, history.currentSlot)}
        message={formatAge(nudge.createdAt)}
        action={prayedAction}
      />
    )
  );
}
