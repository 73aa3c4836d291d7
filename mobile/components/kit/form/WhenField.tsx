import { CalendarClock } from '@icons/CalendarClock';
import { Clock } from '@icons/Clock';
import {
  type Day,
  formatTime,
  indianDay,
  MINUTE_MS,
  startOfDay,
} from '@lorrybook/domain/time';
import { readTypedTime } from '@lorrybook/domain/written-days';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { serverNow, serverToday } from '@/api/clock';
import { Group } from '../Group';
import { DateRow } from './DateRow';
import { type Bound, PickRow } from './FieldRow';
import { InputRow } from './InputRow';
import { markUnreadable } from './unreadable-fields';

interface Typed {
  day: Day | null;
  time: string;
}

const typedAs = (at: string | number): Typed => ({
  day: indianDay(at),
  time: formatTime(at),
});

function readWhen({ day, time }: Typed): { at?: string; fault?: string } {
  const minutes = readTypedTime(time);
  if (!day) return { fault: 'Enter the date' };
  if (minutes === null) return { fault: 'Write it like 2:30 pm or 14:30' };
  const at = Date.parse(startOfDay(day)) + minutes * MINUTE_MS;
  if (at > serverNow()) return { fault: 'That is still to come' };
  return { at: new Date(at).toISOString() };
}

/** When a step happened, for staff who enter it later. Its value is an instant, or null for now. */
export function WhenField<Values extends FieldValues, Output>({
  control,
  name,
}: Bound<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [typed, setTyped] = useState(field.value ? typedAs(field.value) : undefined);
  const change = (next: Typed): void => {
    const { at = null } = readWhen(next);
    setTyped(next);
    markUnreadable(control, name, at === null);
    field.onChange(at);
  };
  const error = (typed && readWhen(typed).fault) ?? fieldState.error?.message;
  if (!typed) {
    return (
      <Group>
        <PickRow
          icon={CalendarClock}
          label="When"
          value="Now"
          error={error}
          onPress={() => setTyped(typedAs(serverNow()))}
        />
      </Group>
    );
  }
  return (
    <Group>
      <DateRow
        icon={CalendarClock}
        label="Date"
        max={serverToday()}
        value={typed.day}
        onChange={(day) => change({ ...typed, day })}
      />
      <InputRow
        icon={Clock}
        label="Time"
        maxLength={10}
        selectTextOnFocus
        value={typed.time}
        error={error}
        onChangeText={(time) => change({ ...typed, time })}
      />
    </Group>
  );
}
