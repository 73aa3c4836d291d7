import { PackageCheck } from '@icons/PackageCheck';
import { counterCalls } from '@lorrybook/domain/counter/calls';
import { formatRupees } from '@lorrybook/domain/money';
import { countOf } from '@lorrybook/domain/words';
import { type ReactNode, useState } from 'react';
import { useCall } from '@/api/queries';
import { CounterForm, type Delivered } from '@/components/counter/CounterForm';
import { MoneyReceiptButton } from '@/components/counter/MoneyReceiptButton';
import { Button, EmptyState, Screen, Unavailable } from '@/components/kit';
import { useNav } from '@/navigation/useNav';
import type { CounterParams } from './routes';

const TITLE = 'Counter delivery';

function Done({ count, receipt }: Delivered): ReactNode {
  const nav = useNav();
  return (
    <Screen title={TITLE} narrow>
      <EmptyState
        icon={PackageCheck}
        title={`${countOf(count, 'consignment')} delivered`}
        message={
          receipt
            ? `${formatRupees(receipt.amountPaise)} received, on ${receipt.number}.`
            : 'No money was taken.'
        }
      />
      {receipt && <MoneyReceiptButton id={receipt.id} />}
      <Button kind="secondary" label="Done" onPress={nav.finish} />
    </Screen>
  );
}

export function CounterDeliveryScreen({
  branchId,
  consigneeId,
}: CounterParams['CounterDelivery']): ReactNode {
  const query = useCall(counterCalls.callList, {
    params: { id: branchId },
    query: { consigneeId },
  });
  const [delivered, setDelivered] = useState<Delivered>();
  const listed = query.data?.items[0];
  // The form outlasts its goods, so that a save whose answer was lost can still get its receipt.
  const [callee, setCallee] = useState(listed);
  if (listed && listed !== callee) setCallee(listed);
  if (delivered) return <Done {...delivered} />;
  if (callee)
    return <CounterForm branchId={branchId} callee={callee} onDelivered={setDelivered} />;
  return (
    <Screen title={TITLE}>
      {query.data ? (
        <EmptyState icon={PackageCheck} title="Nothing waits here for this consignee" />
      ) : (
        <Unavailable query={query} />
      )}
    </Screen>
  );
}
