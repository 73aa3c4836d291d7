import { type PlainPhrase, t } from '@lorrybook/domain/language/translate';
import { formatRupees } from '@lorrybook/domain/money';
import { formatInstant } from '@lorrybook/domain/time';
import {
  HELD_STEP_LABELS,
  type HeldStep,
  type Verdict,
} from '@lorrybook/domain/trips/held-steps';
import type { TripDetail } from '@lorrybook/domain/trips/record';
import { someOf } from '@lorrybook/domain/words';
import type { ReactNode } from 'react';
import { decideHeldStep } from '@/actions/trips';
import { downloadPod } from '@/api/trips';
import {
  Badge,
  Button,
  Caption,
  Card,
  confirm,
  Row,
  Section,
  Spread,
  Strong,
  type Tone,
  toastDone,
  useAction,
} from '@/components/kit';
import { useIsStaff } from '@/features/trips/useTrip';

const STANDINGS: Record<Verdict | 'waiting', { label: PlainPhrase; tone: Tone }> = {
  waiting: { label: 'Waiting', tone: 'waiting' },
  accepted: { label: 'Accepted', tone: 'good' },
  rejected: { label: 'Rejected', tone: 'fault' },
};

function outcomeOf({ byName, collectedPaise }: HeldStep, verdict: Verdict): string {
  const money = collectedPaise > 0 && formatRupees(collectedPaise);
  if (verdict === 'rejected') {
    return `It will count for nothing${money ? `, nor will the ${money}` : ''}. ${byName} is told.`;
  }
  return `It will count as ${byName} sent it${money ? `, with ${money} received` : ''}.`;
}

function Decision({ tripId, step }: { tripId: string; step: HeldStep }): ReactNode {
  const label = HELD_STEP_LABELS[step.kind];
  const decide = useAction(async (verdict: Verdict) => {
    const action = verdict === 'accepted' ? 'Accept' : 'Reject';
    const title = `${action} this step?`;
    if (!(await confirm({ title, message: outcomeOf(step, verdict), action }))) return;
    await decideHeldStep(tripId, step.id, verdict);
    toastDone(`${label} ${verdict}`);
  });
  const download = useAction(() => downloadPod(step, step.numbers.join()));
  const look = { grow: true, kind: 'secondary', size: 'small' } as const;
  return (
    <Row gap="$near" paddingTop="$near" flexWrap="wrap">
      {step.kind === 'pod' && (
        <Button {...look} label="See POD" busy={download.busy} onPress={download.run} />
      )}
      <Button
        {...look}
        label="Reject"
        spokenLabel={`Reject ${label}`}
        onPress={() => decide.run('rejected')}
      />
      <Button
        {...look}
        label="Accept"
        spokenLabel={`Accept ${label}`}
        onPress={() => decide.run('accepted')}
      />
    </Row>
  );
}

function HeldStepCard({ tripId, step }: { tripId: string; step: HeldStep }): ReactNode {
  const staff = useIsStaff();
  const { kind, numbers, detail, collectedPaise, verdict, decidedBy } = step;
  const standing = STANDINGS[verdict ?? 'waiting'];
  const about = [
    someOf(numbers),
    ['pod', 'money'].includes(kind) ? t('Received by {name}', { name: detail }) : detail,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card gap="$tight">
      <Spread>
        <Strong>{t(HELD_STEP_LABELS[kind])}</Strong>
        <Badge tone={standing.tone} label={t(standing.label)} />
      </Spread>
      {about ? <Caption color="$ink">{about}</Caption> : null}
      {staff && kind === 'money' && !verdict && (
        <Caption>
          An earlier proof of this delivery had its money. Accept only if the receiver
          paid twice.
        </Caption>
      )}
      {collectedPaise > 0 && (
        <Strong color={verdict ? '$ink' : '$waiting'}>
          {t('Collected {amount}', { amount: formatRupees(collectedPaise) })}
        </Strong>
      )}
      <Caption>
        {step.byName} · {formatInstant(step.at)}
        {decidedBy &&
          ` · ${t(verdict === 'accepted' ? 'accepted by {name}' : 'rejected by {name}', { name: decidedBy })}`}
      </Caption>
      {staff && !verdict && <Decision tripId={tripId} step={step} />}
    </Card>
  );
}

/** What a driver sent for a time when the trip or the goods were not his. */
export function HeldSteps({ trip }: { trip: TripDetail }): ReactNode {
  const staff = useIsStaff();
  // A trip that was saved on the device by an earlier release has none.
  const { heldSteps = [] } = trip;
  if (heldSteps.length === 0) return null;
  const note = staff
    ? 'The trip or the goods were not this driver’s at the time. Nothing counts until you accept it; go from the top.'
    : t(
        'The trip or the goods were not yours at the time, so the office decides. Any cash is still with you.'
      );
  const isWaiting = heldSteps.some(({ verdict }) => !verdict);
  const officeTitle = isWaiting ? 'To accept or reject' : 'Accepted or rejected';
  return (
    <Section title={staff ? officeTitle : t('Sent to the office')}>
      {heldSteps.some(({ verdict, kind }) => !verdict && kind !== 'money') && (
        <Caption>{note}</Caption>
      )}
      {heldSteps.map((step) => (
        <HeldStepCard key={step.id} tripId={trip.id} step={step} />
      ))}
    </Section>
  );
}
