import { type Day, formatDay, indianDay } from '@lorrybook/domain/time';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { serverToday } from '@/api/clock';
import { usePalette, useScheme } from '@/theme/appearance';
import { Button } from '../Button';
import { Row } from '../layout';
import { Sheet } from '../sheet/Sheet';
import { type FieldLook, PickRow } from './FieldRow';

export interface DateRowProps extends FieldLook {
  value: Day | null | undefined;
  onChange: (day: Day | null) => void;
  /** Told whether what is typed is no date. Only a browser's row is typed into. */
  onUnreadable?: (is: boolean) => void;
  error?: string;
  min?: Day;
  max?: Day;
  /** It can be cleared. */
  optional?: boolean;
}

/** The picker works in India's zone, so that a day is the same day on any phone. */
const ZONE = 'Asia/Kolkata';
const noonOf = (day: Day): Date => new Date(`${day}T12:00:00+05:30`);

export function DateRow({
  value,
  onChange,
  min,
  max,
  optional = false,
  ...row
}: DateRowProps): ReactNode {
  const [draft, setDraft] = useState<Day | null>(null);
  const { marigold } = usePalette();
  const scheme = useScheme();
  const limits = {
    timeZoneName: ZONE,
    minimumDate: min ? noonOf(min) : undefined,
    maximumDate: max ? noonOf(max) : undefined,
  };

  const open = (): void => {
    const start = value ?? serverToday();
    if (Platform.OS === 'ios') {
      setDraft(start);
      return;
    }
    DateTimePickerAndroid.open({
      ...limits,
      value: noonOf(start),
      onValueChange: (_, date) => onChange(indianDay(date)),
      neutralButton: optional ? { label: 'Clear' } : undefined,
      onNeutralButtonPress: () => onChange(null),
    });
  };
  const finish = (day: Day | null): void => {
    setDraft(null);
    onChange(day);
  };
  return (
    <>
      <PickRow
        placeholder={optional ? 'Optional' : 'Choose'}
        {...row}
        value={value && formatDay(value)}
        onPress={open}
      />
      {draft && (
        <Sheet title={row.label} onClose={() => setDraft(null)}>
          <DateTimePicker
            {...limits}
            display="inline"
            themeVariant={scheme}
            accentColor={marigold}
            value={noonOf(draft)}
            onValueChange={(_, date) => setDraft(indianDay(date))}
          />
          <Row gap="$near">
            {optional && (
              <Button grow kind="secondary" label="Clear" onPress={() => finish(null)} />
            )}
            <Button grow label="Done" onPress={() => finish(draft)} />
          </Row>
        </Sheet>
      )}
    </>
  );
}
