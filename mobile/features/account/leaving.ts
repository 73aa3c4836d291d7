import { t } from '@lorrybook/domain/language/translate';
import { leaveCompany } from '@/actions/account';
import { signOut, useSession } from '@/api/session';
import { confirm } from '@/components/kit';
import { useTracking } from '@/features/sync/tracking';
import { useOutbox } from '@/outbox/current';
import { unsentJobs } from '@/outbox/jobs';

function hasUnsentWork(): boolean {
  return unsentJobs().length > 0 || Object.keys(useOutbox.getState().pings).length > 0;
}

export async function askToSignOut(): Promise<void> {
  const warnings = [
    hasUnsentWork() &&
      t('It stays on this device, and is sent when you next sign in here.'),
    useTracking.getState().trip &&
      t('The office will not see the truck until you sign in again.'),
  ].filter(Boolean);
  const sure =
    warnings.length === 0 ||
    (await confirm({
      title: hasUnsentWork()
        ? t('Some work has not been sent')
        : t('Your trip is running'),
      message: warnings.join(' '),
      action: t('Sign out'),
      danger: true,
    }));
  if (sure) await signOut();
}

export async function askToLeave(companyName: string): Promise<void> {
  const unsent = hasUnsentWork()
    ? ` ${t('Work that waits on this device will not be sent.')}`
    : '';
  const sure = await confirm({
    title: t('Leave {company}?', { company: companyName }),
    message: t(
      'You lose access at once, and can then join or set up another company. Only its admin can let you back in.{unsent}',
      { unsent }
    ),
    action: t('Leave company'),
    danger: true,
  });
  if (!sure) return;
  await leaveCompany();
  useSession.setState({ justJoined: false });
}
