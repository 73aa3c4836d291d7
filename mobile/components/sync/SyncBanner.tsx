import { CircleAlert } from '@icons/CircleAlert';
import { CloudOff } from '@icons/CloudOff';
import { CloudUpload } from '@icons/CloudUpload';
import { t } from '@lorrybook/domain/language/translate';
import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useOnline } from '@/api/connection';
import { Banner } from '@/components/kit';
import { useDiscarded } from '@/features/sync/discarded';
import { summarize, updatesText, waitingText } from '@/features/sync/summary';
import { useLasting } from '@/features/sync/useLasting';
import { useNav } from '@/navigation/useNav';
import { useOutbox } from '@/outbox/current';
import { ArrivedNotice } from './ArrivedNotice';

/** Online, most work is gone in a moment, and a banner would only make the screen jump. */
const SLOW_MS = 5_000;
/** A form that is still open takes its own refusal back within this time. */
const REFUSAL_LASTS_MS = 300;

export function SyncBanner(): ReactNode {
  const nav = useNav();
  const onSyncScreen = useRoute().name === 'Sync';
  const online = useOnline();
  const summary = summarize(useOutbox());
  const waiting = waitingText(summary);
  const isSlow = useLasting(waiting !== '', SLOW_MS);
  const hasRefused = useLasting(summary.refused > 0, REFUSAL_LASTS_MS);
  const action = { label: t('View'), onPress: () => nav.go('Sync') };
  const arrived = useDiscarded((all) => all.find(({ hadArrived }) => hadArrived));

  if (arrived) return <ArrivedNotice job={arrived} />;
  if (onSyncScreen) return null;
  if (hasRefused || summary.stuck > 0) {
    const updates = updatesText(hasRefused ? summary.refused : summary.stuck);
    const parked = summary.aside > 0 ? '{updates} not sent' : '{updates} refused';
    const trouble = t(hasRefused ? parked : 'The server keeps failing on {updates}', {
      updates,
    });
    const title = online ? trouble : `${t('Offline')} · ${trouble}`;
    return (
      <Banner
        tone="fault"
        icon={CircleAlert}
        title={title}
        message={waiting}
        action={action}
      />
    );
  }
  if (!online) {
    return (
      <Banner
        icon={CloudOff}
        title={t('Offline')}
        message={waiting || undefined}
        action={waiting ? action : undefined}
      />
    );
  }
  return (
    isSlow && <Banner tone="moving" icon={CloudUpload} title={waiting} action={action} />
  );
}
