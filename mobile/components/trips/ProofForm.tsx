import { MessageSquare } from '@icons/MessageSquare';
import { PackageCheck } from '@icons/PackageCheck';
import { PackageMinus } from '@icons/PackageMinus';
import { PackageX } from '@icons/PackageX';
import { Phone } from '@icons/Phone';
import { UserRound } from '@icons/UserRound';
import { collectionDoubt } from '@lorrybook/domain/doubts';
import { t, tCount, translateFault } from '@lorrybook/domain/language/translate';
import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { saveProof } from '@/actions/trips';
import { serverNow } from '@/api/clock';
import {
  Button,
  Caption,
  Columns,
  Group,
  NumberField,
  Pane,
  PhoneField,
  Screen,
  Section,
  SegmentedField,
  TextField,
  toastDone,
  useSchemaForm,
  useSubmit,
  WhenField,
} from '@/components/kit';
import { useTracking } from '@/features/sync/tracking';
import {
  emptyProof,
  type Handover,
  hasTakenMoney,
  type Moment,
  momentOf,
  type ProofValues,
  proofSchema,
  proofUpload,
} from '@/features/trips/proof-form';
import { useLeaveGuard } from '@/navigation/useLeaveGuard';
import { useNav } from '@/navigation/useNav';
import { AlreadyDelivered } from './AlreadyDelivered';
import { CollectionFields } from './CollectionFields';
import { FlagWarning } from './FlagWarning';
import { PhotoPicker } from './PhotoPicker';
import { SignaturePad } from './SignaturePad';

const EVIDENCE = [
  { value: 'paper', label: 'Signed paper' },
  { value: 'signature', label: 'Sign here' },
];

export interface QueuedProof {
  values: ProofValues;
  moment: Moment;
}

interface ProofFormProps {
  goods: Handover;
  /** A refused proof that is being put right. It keeps its time and place. */
  queued?: QueuedProof;
  /** It has a proof already, as when the page is reloaded just after the save. */
  delivered?: boolean;
}

export function ProofForm({ queued, delivered, ...opened }: ProofFormProps): ReactNode {
  // The form must not change under the receiver's finger when the trip is fetched again.
  const [goods] = useState(opened.goods);
  const { flag = null } = opened.goods;
  const nav = useNav();
  const [id] = useState(() => uuid());
  const [signing, setSigning] = useState(false);
  const form = useSchemaForm(proofSchema(goods), queued?.values ?? emptyProof(goods));
  const { control } = form;
  const photo = useController({ control, name: 'photo' }).field;
  const signature = useController({ control, name: 'signature' }).field;
  const isPaper = useWatch({ control, name: 'evidence' }) === 'paper';
  const { errors, isDirty } = form.formState;
  useLeaveGuard(isDirty);

  const { submit, busy } = useSubmit(
    form,
    async (proof) => {
      const tracked = useTracking.getState().trip;
      const fix = tracked?.tripId === goods.tripId ? tracked?.lastPing : undefined;
      await saveProof(
        goods,
        ...proofUpload(proof, queued?.moment ?? momentOf(id, serverNow(), fix)),
        proof.at
      );
      toastDone(t('Proof saved for {number}', { number: goods.number }));
      nav.finish();
    },
    (proof) => [
      flag !== null && {
        question: t('Deliver it anyway?'),
        reason: t('The office has stopped these goods.'),
      },
      hasTakenMoney(proof) && collectionDoubt(proof.collectedPaise, goods.collectPaise),
    ]
  );
  if (delivered && !isDirty) return <AlreadyDelivered goods={goods} />;

  // These three have no row of their own, and may be scrolled out of sight.
  const missing = [errors.payment, errors.photo, errors.signature].flatMap(
    (error) => error?.message ?? []
  );
  const count = { control, whole: true, emptyAs: 0 } as const;
  return (
    <Screen
      title={t('Deliver')}
      subtitle={`${goods.number} · ${goods.consignee.name}`}
      scrollEnabled={!signing}
      footer={
        <>
          <FlagWarning number={goods.number} flag={flag} />
          {missing.length > 0 && (
            <Caption role="alert" color="$fault" textAlign="center">
              {missing.map(translateFault).join(' · ')}
            </Caption>
          )}
          <Button
            size="large"
            icon={PackageCheck}
            label={t('Save delivery')}
            busy={busy}
            onPress={submit}
          />
        </>
      }
    >
      <Columns>
        <Pane>
          {goods.collectPaise > 0 && (
            <CollectionFields control={control} duePaise={goods.collectPaise} />
          )}
          <Group>
            <TextField
              control={control}
              name="receiverName"
              label={t('Received by')}
              icon={UserRound}
              placeholder={t('Name')}
              autoCapitalize="words"
            />
            <PhoneField
              control={control}
              name="receiverPhone"
              label={t('Phone')}
              icon={Phone}
              optional
            />
          </Group>
          {goods.isDated && <WhenField control={control} name="at" />}
          {goods.takesPaper && (
            <SegmentedField
              control={control}
              name="evidence"
              label={t('Proof')}
              options={EVIDENCE}
            />
          )}
          <Section
            title={isPaper ? 'Photo of the signed paper' : t('Photo of the goods')}
          >
            <PhotoPicker
              value={photo.value}
              onChange={photo.onChange}
              offersFile={isPaper}
            />
          </Section>
        </Pane>
        <Pane>
          {!isPaper && (
            <SignaturePad
              value={signature.value}
              onChange={signature.onChange}
              onDrawing={setSigning}
            />
          )}
          <Group
            title={t('Condition')}
            note={
              goods.packageCount > 0
                ? t('{packages} booked.', {
                    packages: tCount(goods.packageCount, '{n} package', '{n} packages'),
                  })
                : undefined
            }
          >
            <NumberField
              {...count}
              name="shortCount"
              label={t('Packages short')}
              icon={PackageMinus}
            />
            <NumberField
              {...count}
              name="damagedCount"
              label={t('Packages damaged')}
              icon={PackageX}
            />
            <TextField
              control={control}
              name="remark"
              label={t('Remark')}
              icon={MessageSquare}
              placeholder={t('Optional')}
              stacked
              multiline
            />
          </Group>
        </Pane>
      </Columns>
    </Screen>
  );
}
