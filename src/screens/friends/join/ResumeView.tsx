import {useState, type ReactElement} from 'react';
import {Button} from '../../../components/ui';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLocale} from '../../../hooks/useLocale';
import {resumeProfile} from '../../../tasks/community/joinCommunity';
import {ConnectionBanner} from '../ConnectionBanner';
import {ErrorBanner} from '../ErrorBanner';
import {LeaveDialog} from '../profile/LeaveDialog';
import {useServerAction} from '../useServerAction';
import {JoinHero} from './JoinHero';

export function ResumeView(): ReactElement {
  const {t} = useLocale();
  const context = useAppContext();
  const [isDeleting, setIsDeleting] = useState(false);
  const resumeAction = useServerAction(() => resumeProfile(context));
  return (
    <>
      <ConnectionBanner />
      <JoinHero action="resume" />
      <ErrorBanner message={resumeAction.errorMessage} />
      <Button
        label={t('friends.resume.action')}
        isBusy={resumeAction.isPending}
        onPress={resumeAction.start}
      />
      <Button
        variant="danger"
        label={t('friends.resume.delete')}
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && <LeaveDialog onClose={() => setIsDeleting(false)} />}
    </>
  );
}
