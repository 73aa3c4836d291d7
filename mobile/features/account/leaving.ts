import { leaveCompany } from '@/actions/account';
import { signOut, useSession } from '@/api/session';
import { confirm } from '@/components/kit';
import { unsentJobs } from '@/outbox/jobs';

export async function askToSignOut(): Promise<void> {
  const sure =
    unsentJobs().length === 0 ||
    (await confirm({
      title: 'Some work has not been sent',
      message: 'It stays on this device, and is sent when you next sign in here.',
      action: 'Sign out',
      danger: true,
    }));
  if (sure) await signOut();
}

export async function askToLeave(companyName: string): Promise<void> {
  const unsent =
    unsentJobs().length > 0 ? ' Work that waits on this device will not be sent.' : '';
  const sure = await confirm({
    title: `Leave ${companyName}?`,
    message: `You lose access at once, and can then join or set up another company. Only its admin can let you back in.${unsent}`,
    action: 'Leave company',
    danger: true,
  });
  if (!sure) return;
  await leaveCompany();
  useSession.setState({ justJoined: false });
}
