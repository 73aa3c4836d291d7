import { Handshake } from '@icons/Handshake';
import { Pencil } from '@icons/Pencil';
import { Plus } from '@icons/Plus';
import { Printer } from '@icons/Printer';
import { hireSlipPaper } from '@lorrybook/domain/documents/hire';
import { type HireLine, hireCalls } from '@lorrybook/domain/hire/calls';
import {
  HIRE_ITEM_KINDS,
  HIRE_KIND_LABELS,
  type HireKind,
} from '@lorrybook/domain/hire/kinds';
import { balanceLabel, stands } from '@lorrybook/domain/hire/wording';
import { formatRupees } from '@lorrybook/domain/money';
import { type ReactNode, useState } from 'react';
import { reverseHireEntry } from '@/actions/hire';
import { useCall } from '@/api/queries';
import { useMe } from '@/api/session';
import { HireItemSheet } from '@/components/hire/HireItemSheet';
import { HireLineCard } from '@/components/hire/HireLineCard';
import { HireSheet } from '@/components/hire/HireSheet';
import { OwnerStatementRow } from '@/components/hire/OwnerStatementRow';
import { PodBadge } from '@/components/hire/PodBadge';
import { ResultCard } from '@/components/hire/ResultCard';
import {
  Button,
  chooseAction,
  Group,
  LinkRow,
  PagedList,
  Pill,
  ReasonSheet,
  Screen,
  toastDone,
  Unavailable,
  useAction,
  ValueRow,
  wholeList,
} from '@/components/kit';
import { printOrShare } from '@/features/bookings/printing';
import { useTrip } from '@/features/trips/useTrip';

export function TripAccountScreen({ id }: { id: string }): ReactNode {
  const { company, member } = useMe();
  const { trip } = useTrip(id);
  const query = useCall(hireCalls.account, { params: { id } });
  const account = query.data;
  const hire = account?.hire;
  const [entering, setEntering] = useState<HireKind>();
  const [reversing, setReversing] = useState<HireLine>();
  const print = useAction(
    () =>
      trip && hire && printOrShare(hireSlipPaper(company, trip, hire, account.hireLines))
  );
  const chooseKind = async (): Promise<void> => {
    const actions = HIRE_ITEM_KINDS.map((kind) => ({ label: HIRE_KIND_LABELS[kind] }));
    const choice = await chooseAction({ title: 'Add to the hire', actions });
    if (choice !== null) setEntering(HIRE_ITEM_KINDS[choice]);
  };
  const heading = {
    title: 'Hire and result',
    subtitle: trip && `${trip.vehicleNo} · ${trip.number}`,
  };
  if (!account) {
    return (
      <Screen {...heading}>
        <Unavailable query={query} />
      </Screen>
    );
  }

  const sheet = { tripId: id, account, onClose: () => setEntering(undefined) };
  const enterHire = (): void => setEntering('hire');
  const mayReverse = (line: HireLine): boolean => member.role === 'admin' && stands(line);
  return (
    <Screen
      {...heading}
      body="list"
      actions={
        hire &&
        trip && (
          <Pill icon={Printer} label="Print hire slip" text="Slip" onPress={print.run} />
        )
      }
      footer={hire && <Button icon={Plus} label="Add entry" onPress={chooseKind} />}
    >
      <PagedList
        source={{ ...wholeList(account.hireLines), refetch: query.refetch }}
        keyOf={(line) => line.id}
        dayOf={({ day }) => day}
        renderItem={(line) => (
          <HireLineCard
            line={line}
            aside={line.byName}
            onPress={mayReverse(line) ? () => setReversing(line) : undefined}
          />
        )}
        aside={
          <>
            <ResultCard result={account} />
            {hire && (
              <Group>
                <ValueRow
                  strong
                  label={balanceLabel(hire.balancePaise)}
                  value={formatRupees(Math.abs(hire.balancePaise))}
                  trailing={<PodBadge pods={hire} />}
                />
                <LinkRow
                  icon={Pencil}
                  label={hire.owner.name}
                  detail="Change the owner or hire"
                  onPress={enterHire}
                />
                <OwnerStatementRow ownerId={hire.owner.id} />
              </Group>
            )}
            {!hire && account.hireLines.length > 0 && (
              <Button kind="secondary" label="Enter hire" onPress={enterHire} />
            )}
          </>
        }
        empty={{
          icon: Handshake,
          title: 'No hire',
          message: 'If the truck is someone else’s, enter its owner and the hire.',
          action: { label: 'Enter hire', kind: 'secondary', onPress: enterHire },
        }}
      />
      {entering === 'hire' && <HireSheet {...sheet} />}
      {entering && entering !== 'hire' && hire && (
        <HireItemSheet {...sheet} kind={entering} hire={hire} />
      )}
      {reversing && (
        <ReasonSheet
          danger
          title={`${HIRE_KIND_LABELS[reversing.kind]}: ${formatRupees(Math.abs(reversing.owedPaise))}`}
          message="Its opposite is entered today. Both stay on record, with your name and reason."
          action="Reverse entry"
          suggestions={['Wrong amount', 'Entered twice', 'Wrong trip']}
          onClose={() => setReversing(undefined)}
          onSave={async (reason) => {
            await reverseHireEntry(reversing.id, reason);
            toastDone('Entry reversed');
          }}
        />
      )}
    </Screen>
  );
}
