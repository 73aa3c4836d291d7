import { Banknote } from '@icons/Banknote';
import { PackageCheck } from '@icons/PackageCheck';
import { UserRound } from '@icons/UserRound';
import { Warehouse } from '@icons/Warehouse';
import { paiseField } from '@lorrybook/domain/api/fields';
import {
  type Callee,
  MAX_COUNTER_LRS,
  type MoneyReceipt,
} from '@lorrybook/domain/counter/calls';
import { dueOn, storageOn } from '@lorrybook/domain/counter/dues';
import { collectionDoubt } from '@lorrybook/domain/doubts';
import { idsOf, sumOf } from '@lorrybook/domain/lists';
import { formatRupees } from '@lorrybook/domain/money';
import { COLLECTION_METHODS, podFields } from '@lorrybook/domain/pods/calls';
import { countOf } from '@lorrybook/domain/words';
import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { deliverAtCounter } from '@/actions/counter';
import {
  Button,
  Caption,
  Columns,
  Group,
  Pane,
  RupeesField,
  Screen,
  SegmentedField,
  SwitchField,
  TextField,
  useSchemaForm,
  useSubmit,
  ValueRow,
} from '@/components/kit';
import { PhotoPicker } from '@/components/trips/PhotoPicker';
import { SignaturePad } from '@/components/trips/SignaturePad';
import { useLeaveGuard } from '@/navigation/useLeaveGuard';
import { WaitingRow } from './WaitingRow';

const counterFields = podFields.pick({ receiverName: true, remark: true }).extend({
  withStorage: z.boolean(),
  /** Nothing is chosen at first, so that no money is recorded by a hurried Save. */
  payment: z.enum([...COLLECTION_METHODS, 'none']).nullable(),
  /** Left empty, all that is due. */
  collectedPaise: paiseField.nullable(),
  part: z.enum(['signature', 'photo']),
  signature: z.string(),
  photo: z.string(),
});

const PAYMENTS = [
  { value: 'cash', label: 'Cash' },
  { value: 'upi', label: 'UPI' },
  { value: 'none', label: 'Not paid' },
];
const EVIDENCE = [
  { value: 'signature', label: 'Sign here' },
  { value: 'photo', label: 'Signed paper' },
];

export interface Delivered {
  count: number;
  receipt: MoneyReceipt | null;
}

interface CounterFormProps {
  branchId: string;
  callee: Callee;
  onDelivered: (delivered: Delivered) => void;
}

export function CounterForm({
  branchId,
  callee,
  onDelivered,
}: CounterFormProps): ReactNode {
  const [id] = useState(() => uuid());
  const [signing, setSigning] = useState(false);
  // Goods that come in while the form is open are not signed for unseen.
  const [ticked, setTicked] = useState(() =>
    idsOf(callee.goods).slice(0, MAX_COUNTER_LRS)
  );
  const form = useSchemaForm(counterFields, {
    ...{ receiverName: callee.name.slice(0, 80), remark: '', withStorage: true },
    ...{
      payment: null,
      collectedPaise: null,
      part: 'signature',
      signature: '',
      photo: '',
    },
  });
  const { control } = form;
  const [withStorage, payment, part] = useWatch({
    control,
    name: ['withStorage', 'payment', 'part'],
  });
  const picture = {
    signature: useController({ control, name: 'signature' }).field,
    photo: useController({ control, name: 'photo' }).field,
  }[part];
  useLeaveGuard(form.formState.isDirty);

  const chosen = callee.goods.filter((goods) => ticked.includes(goods.id));
  const duePaise = sumOf(chosen, (goods) => dueOn(goods, withStorage));
  const storagePaise = storageOn(chosen);
  const isPaying = duePaise > 0 && payment !== null && payment !== 'none';
  const missing = [
    chosen.length === 0 && 'Choose a consignment',
    duePaise > 0 && !payment && 'Say how the freight was paid',
    !picture.value && (part === 'photo' ? 'Add a photo' : 'Ask the receiver to sign'),
  ].filter(Boolean);
  const { submit, busy } = useSubmit(
    form,
    async ({ receiverName, remark, collectedPaise }) => {
      if (missing.length > 0) return;
      const body = {
        ...{ id, receiverName, remark, consignmentIds: idsOf(chosen).join() },
        ...(isPaying && {
          collectedPaise: collectedPaise ?? duePaise,
          collectedBy: payment,
        }),
        storagePaise: withStorage ? storagePaise : 0,
      };
      const { receipt } = await deliverAtCounter(branchId, body, {
        part,
        uri: picture.value,
      });
      onDelivered({ count: chosen.length, receipt });
    },
    ({ collectedPaise }) => [
      isPaying &&
        missing.length === 0 &&
        collectionDoubt(collectedPaise ?? duePaise, duePaise),
    ]
  );
  return (
    <Screen
      title="Counter delivery"
      subtitle={callee.name}
      scrollEnabled={!signing}
      footer={
        <>
          {form.formState.isSubmitted && missing.length > 0 && (
            <Caption role="alert" color="$fault" textAlign="center">
              {missing.join(' · ')}
            </Caption>
          )}
          <Button
            icon={PackageCheck}
            label={`Deliver ${countOf(chosen.length, 'consignment')}`}
            busy={busy}
            onPress={submit}
          />
        </>
      }
    >
      <Columns>
        <Pane>
          <Group>
            {callee.goods.map((goods) => (
              <WaitingRow
                key={goods.id}
                goods={goods}
                duePaise={dueOn(goods, withStorage)}
                chosen={ticked.includes(goods.id)}
                onChange={(isOn) =>
                  setTicked(
                    isOn
                      ? [...ticked, goods.id]
                      : ticked.filter((each) => each !== goods.id)
                  )
                }
              />
            ))}
          </Group>
          <Group>
            {storagePaise > 0 && (
              <SwitchField
                control={control}
                name="withStorage"
                icon={Warehouse}
                label={`Charge ${formatRupees(storagePaise)} storage`}
                detail="Before GST. Owed by whoever pays each LR’s freight"
              />
            )}
            <ValueRow
              strong
              label="To collect"
              value={formatRupees(duePaise)}
              tone={duePaise > 0 ? 'waiting' : undefined}
            />
            {isPaying && (
              <RupeesField
                control={control}
                name="collectedPaise"
                label="Collected"
                icon={Banknote}
                placeholder="All of it"
              />
            )}
          </Group>
          {duePaise > 0 && (
            <SegmentedField
              control={control}
              name="payment"
              label="Paid by"
              options={PAYMENTS}
            />
          )}
        </Pane>
        <Pane>
          <Group>
            <TextField
              control={control}
              name="receiverName"
              label="Received by"
              icon={UserRound}
              autoCapitalize="words"
              selectTextOnFocus
            />
            <TextField
              control={control}
              name="remark"
              label="Remark"
              placeholder="Optional"
            />
          </Group>
          <SegmentedField
            control={control}
            name="part"
            label="Proof"
            options={EVIDENCE}
          />
          {part === 'photo' ? (
            <PhotoPicker value={picture.value} onChange={picture.onChange} offersFile />
          ) : (
            <SignaturePad
              value={picture.value}
              onChange={picture.onChange}
              onDrawing={setSigning}
            />
          )}
        </Pane>
      </Columns>
    </Screen>
  );
}
