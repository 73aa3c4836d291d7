import { PackageOpen } from '@icons/PackageOpen';
import { ScanLine } from '@icons/ScanLine';
import { instantField, textField } from '@lorrybook/domain/api/fields';
import { tallyLines } from '@lorrybook/domain/godown/tally';
import { t, tCount } from '@lorrybook/domain/language/translate';
import { sumOf } from '@lorrybook/domain/lists';
import type { Leg, TripDetail } from '@lorrybook/domain/trips/record';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { saveTally } from '@/actions/trips';
import { useMe } from '@/api/session';
import { LabelScanner } from '@/components/bookings/LabelScanner';
import {
  Button,
  Caption,
  Chip,
  chooseAction,
  Group,
  PagedList,
  Pill,
  Row,
  Screen,
  Sheet,
  TextField,
  toastDone,
  useSchemaForm,
  useSubmit,
  WhenField,
  wholeList,
} from '@/components/kit';
import { asExpected, type Dock, type Lot } from '@/features/godown/counting';
import { type Tally, useTally } from '@/features/godown/useTally';
import { useIsStaff } from '@/features/trips/useTrip';
import { useLeaveGuard } from '@/navigation/useLeaveGuard';
import { useNav } from '@/navigation/useNav';
import { CountSheet } from './CountSheet';
import { DockRow } from './DockRow';
import { LotCard } from './LotCard';

const detailsSchema = z.object({ reason: textField(400), at: instantField.nullable() });

/** The goods that come off and their counts, once the user has said what became of any not ticked. */
async function settleUnticked({
  leaving,
  marks,
  isBegun,
}: Tally): Promise<Pick<Tally, 'leaving' | 'marks'> | undefined> {
  const unticked = leaving.filter(({ id }) => !marks[id]);
  if (!isBegun || unticked.length === 0) return { leaving, marks };
  const none = Object.fromEntries(
    unticked.map(({ id }) => [id, { receivedCount: 0, damagedCount: 0 }])
  );
  const answers = [
    { label: t('They are correct'), leaving, marks },
    { label: t('They are missing'), leaving, marks: { ...marks, ...none }, danger: true },
    {
      label: t('Not unloaded here'),
      leaving: leaving.filter(({ id }) => marks[id]),
      marks,
    },
  ].filter((answer) => answer.leaving.some(({ leg }) => leg));
  const title = t('Not ticked: {n}', { n: unticked.length });
  return answers[(await chooseAction({ title, actions: answers })) ?? -1];
}

interface UnloadFormProps {
  trip: TripDetail;
  legs: readonly Leg[];
  firstDock: Dock | undefined;
  chosenIds: readonly string[] | undefined;
}

export function UnloadForm({
  trip,
  legs,
  firstDock,
  chosenIds,
}: UnloadFormProps): ReactNode {
  const nav = useNav();
  const { member } = useMe();
  const staff = useIsStaff();
  const [picked, setDock] = useState<Dock>();
  const dock = picked ?? firstDock;
  const tally = useTally(trip, legs, dock, chosenIds);
  const { leaving, staying, marks } = tally;
  const [open, setOpen] = useState<'scan' | Lot>();
  const onClose = (): void => setOpen(undefined);
  const form = useSchemaForm(detailsSchema, { reason: '', at: null });
  useLeaveGuard(tally.isBegun || form.formState.isDirty);

  const { submit, busy } = useSubmit(form, async ({ reason, at }) => {
    const settled = dock && (await settleUnticked(tally));
    if (!settled) return;
    const counts = settled.leaving.flatMap(({ id }) => {
      const mark = settled.marks[id];
      if (!mark) return [];
      return {
        consignmentId: id,
        receivedCount: mark.receivedCount,
        damagedCount: mark.damagedCount,
      };
    });
    const lines = tallyLines(settled.leaving, counts);
    const goods = settled.leaving.flatMap(({ leg }) => leg ?? []);
    const report = { placeName: dock.name, byName: member.name, lines };
    const { branchId, city, stateCode } = dock;
    const details = {
      branchId,
      city,
      stateCode,
      reason,
      at: at ?? undefined,
      tally: counts,
    };
    await saveTally(trip, goods, details, report);
    toastDone(t('Unloaded at {place}', { place: dock.name }));
    nav.replace('TripDetail', { id: trip.id });
  });

  const packages = sumOf(leaving, (lot) => lot.expectedCount);
  const amount = [
    tCount(leaving.length, '{n} consignment', '{n} consignments'),
    packages > 0 && tCount(packages, '{n} package', '{n} packages'),
    tally.isBegun && t('{n} ticked', { n: leaving.filter(({ id }) => marks[id]).length }),
  ];
  const needsDock = form.formState.isSubmitted && !dock;
  const isStaying = new Set(staying);
  return (
    <Screen
      title={t('Unload')}
      subtitle={[trip.vehicleNo, trip.number].filter(Boolean).join(' · ')}
      body="list"
      actions={
        <Pill
          icon={ScanLine}
          label={t('Scan packages')}
          text={t('Scan')}
          onPress={() => setOpen('scan')}
        />
      }
      footer={
        <>
          <Caption textAlign="center" color={needsDock ? '$fault' : '$inkSoft'}>
            {needsDock
              ? t('Say where the goods come off')
              : amount.filter(Boolean).join(' · ')}
          </Caption>
          <Button
            size="large"
            label={tally.isBegun ? t('Save the count') : t('All correct')}
            disabled={!leaving.some(({ leg }) => leg)}
            busy={busy}
            onPress={submit}
          />
        </>
      }
    >
      <PagedList
        source={wholeList([...leaving, ...staying])}
        keyOf={({ id }) => id}
        headingOf={(lot) =>
          isStaying.has(lot) ? t('Not unloaded here') : t('Comes off here')
        }
        renderItem={(lot) => (
          <LotCard
            lot={lot}
            mark={marks[lot.id]}
            onTick={() => tally.mark(lot, marks[lot.id] ? undefined : asExpected(lot))}
            onCount={() => setOpen(lot)}
          />
        )}
        aside={
          <>
            <Group>
              <DockRow
                dock={dock}
                onChange={setDock}
                error={needsDock ? t('Say where the goods come off') : undefined}
              />
              <TextField
                control={form.control}
                name="reason"
                label={t('Note')}
                placeholder={t('Optional')}
              />
            </Group>
            {staff && <WhenField control={form.control} name="at" />}
            <Row flexWrap="wrap" gap="$near">
              {staying.length > 0 && (
                <Chip
                  label={t('Unload everything')}
                  onPress={() => tally.setComingOff(staying, true)}
                />
              )}
              {!dock?.branchId && (
                <Chip
                  label={t('Breakdown')}
                  onPress={() => form.setValue('reason', 'Breakdown')}
                />
              )}
            </Row>
          </>
        }
        empty={{ icon: PackageOpen, title: t('Nothing is left to unload') }}
      />
      {open === 'scan' && (
        <Sheet tall title={t('Scan packages')} onClose={onClose}>
          <LabelScanner action={t('Count')} onLabel={tally.scan} />
          <Button label={t('Done')} onPress={onClose} />
        </Sheet>
      )}
      {typeof open === 'object' && (
        <CountSheet lot={open} tally={tally} onClose={onClose} />
      )}
    </Screen>
  );
}
