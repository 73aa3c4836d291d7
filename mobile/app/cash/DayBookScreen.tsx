import { ArrowLeftRight } from '@icons/ArrowLeftRight';
import { BookOpen } from '@icons/BookOpen';
import { ChevronLeft } from '@icons/ChevronLeft';
import { ChevronRight } from '@icons/ChevronRight';
import { Printer } from '@icons/Printer';
import { dayBookCalls } from '@lorrybook/domain/cash/calls';
import { dayBookPaper } from '@lorrybook/domain/documents/day-book';
import { addDays } from '@lorrybook/domain/time';
import { type ReactNode, useState } from 'react';
import { useBranches } from '@/api/branches';
import { serverToday } from '@/api/clock';
import { useCall } from '@/api/queries';
import { useMe } from '@/api/session';
import { BranchSheet } from '@/components/bookings/BranchPicker';
import { BranchEntrySheet } from '@/components/cash/BranchEntrySheet';
import { CloseDaySheet } from '@/components/cash/CloseDaySheet';
import { DayFigures } from '@/components/cash/DayFigures';
import { EntryCard } from '@/components/cash/EntryCard';
import { useReversal } from '@/components/cash/useReversal';
import {
  Banner,
  Button,
  Column,
  DateRow,
  Group,
  PagedList,
  Pill,
  Row,
  Screen,
  Unavailable,
  useAction,
  wholeList,
} from '@/components/kit';
import { printOrShare } from '@/features/bookings/printing';

export function DayBookScreen(): ReactNode {
  const { company, member, branch: home } = useMe();
  const today = serverToday();
  const [branch, setBranch] = useState(home);
  const [day, setDay] = useState(today);
  const [sheet, setSheet] = useState<'branch' | 'expense' | 'opening' | 'close'>();
  const query = useCall(dayBookCalls.read, { query: { branchId: branch.id, day } });
  const book = query.data;
  const reversal = useReversal();
  const print = useAction(async () => book && printOrShare(dayBookPaper(company, book)));
  const onClose = (): void => setSheet(undefined);
  // Tomorrow's book takes what comes after today is closed.
  const lastDay = addDays(today, 1);
  return (
    <Screen
      title="Day book"
      subtitle={branch.name}
      body="list"
      actions={
        <>
          {useBranches().length > 1 && (
            <Pill
              icon={ArrowLeftRight}
              label="Another branch"
              onPress={() => setSheet('branch')}
            />
          )}
          <Pill icon={Printer} label="Print" disabled={!book} onPress={print.run} />
        </>
      }
      toolbar={
        <Row gap="$near">
          <Pill
            icon={ChevronLeft}
            label="The day before"
            onPress={() => setDay(addDays(day, -1))}
          />
          <Column flex={1}>
            <Group>
              <DateRow
                label="Day"
                value={day}
                max={lastDay}
                onChange={(chosen) => chosen && setDay(chosen)}
              />
            </Group>
          </Column>
          <Pill
            icon={ChevronRight}
            label="The day after"
            disabled={day >= lastDay}
            onPress={() => setDay(addDays(day, 1))}
          />
        </Row>
      }
      footer={
        book && (
          <Row gap="$near" flexWrap="wrap">
            <Button
              grow
              kind="secondary"
              label="Add entry"
              onPress={() => setSheet('expense')}
            />
            {!book.isClosed && day <= today && (
              <Button grow label="Count and close" onPress={() => setSheet('close')} />
            )}
          </Row>
        )
      }
    >
      {book ? (
        <PagedList
          source={{ ...wholeList([...book.entries].reverse()), refetch: query.refetch }}
          keyOf={({ id }) => id}
          headingOf={() => 'Entries'}
          renderItem={(entry) => (
            <EntryCard
              entry={entry}
              isLate={entry.day < book.day}
              onReverse={reversal.onReverse}
            />
          )}
          aside={
            <>
              {!book.hasOpeningFigure &&
                member.role === 'admin' &&
                book.openingPaise === 0 && (
                  <Banner
                    title="Was there cash in the drawer already?"
                    action={{ label: 'Enter it', onPress: () => setSheet('opening') }}
                  />
                )}
              <DayFigures book={book} />
            </>
          }
          empty={{
            icon: BookOpen,
            title: 'No money moved on this day',
            message: 'Money taken on bookings and deliveries shows here by itself.',
          }}
        />
      ) : (
        <Unavailable query={query} />
      )}
      {sheet === 'branch' && (
        <BranchSheet
          title="Branch"
          selectedId={branch.id}
          onPick={setBranch}
          onClose={onClose}
        />
      )}
      {book && (sheet === 'expense' || sheet === 'opening') && (
        <BranchEntrySheet book={book} move={sheet} onClose={onClose} />
      )}
      {book && sheet === 'close' && <CloseDaySheet book={book} onClose={onClose} />}
      {reversal.sheet}
    </Screen>
  );
}
