import { ChevronDown } from '@icons/ChevronDown';
import { type Day, formatDay } from '@lorrybook/domain/time';
import { readTypedDay } from '@lorrybook/domain/written-days';
import { type ReactNode, useContext, useEffect, useState } from 'react';
import { serverToday } from '@/api/clock';
import { Input } from '../Input';
import { Row } from '../layout';
import type { DateRowProps } from './DateRow';
import { FieldRow } from './FieldRow';
import { SubmitContext } from './submit-context';

const ADVICE = 'Write the day first, like 25/1 or 25/01/2027';

/**
 * Typed day first, or picked from the browser's calendar. The browser's own date input
 * stays unseen, since it takes its order from the browser's language and not the page's.
 */
export function DateRow({
  value,
  onChange,
  onUnreadable,
  min,
  max = '2099-12-31',
  optional = false,
  placeholder = optional ? 'Optional' : 'Choose',
  ...row
}: DateRowProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const [draft, setDraft] = useState<{ text: string; day: Day | null } | null>(null);
  const submit = useContext(SubmitContext);
  // A date set from elsewhere, such as by a period's chip, replaces what was typed.
  const typed = draft?.day === (value ?? null) ? draft : null;
  const unreadable = Boolean(typed?.text.trim()) && !typed?.day;
  useEffect(() => {
    onUnreadable?.(unreadable);
    return () => onUnreadable?.(false);
  });
  const error = unreadable && !focused ? ADVICE : row.error;
  return (
    <FieldRow {...row} labelWidth="38%" error={error} focused={focused}>
      <Row flex={1} position="relative">
        <Input
          aria-label={row.label}
          aria-invalid={Boolean(error)}
          readOnly={row.disabled}
          value={typed?.text ?? (value ? formatDay(value) : '')}
          placeholder={focused ? 'dd/mm/yyyy' : placeholder}
          maxLength={30}
          selectTextOnFocus
          picked
          onChangeText={(text) => {
            const day = readTypedDay(text, serverToday());
            setDraft({ text, day });
            onChange(day);
          }}
          onSubmitEditing={unreadable ? undefined : submit}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            if (!unreadable) setDraft(null);
          }}
          style={{ flex: 1, textAlign: 'right' }}
        />
        <Row marginLeft="$close" marginRight="$-tight">
          <ChevronDown size="$iconSmall" color="$inkSoft" />
        </Row>
        {/* public/index.html lays it over the arrow, or over the whole date for a finger. */}
        <input
          type="date"
          aria-hidden
          tabIndex={-1}
          disabled={row.disabled}
          value={value ?? ''}
          min={min}
          max={max}
          onClick={({ currentTarget }) => currentTarget.showPicker()}
          onChange={({ target }) => {
            setDraft(null);
            onChange(target.value || null);
          }}
        />
      </Row>
    </FieldRow>
  );
}
