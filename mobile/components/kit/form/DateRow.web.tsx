import { formatDay } from '@lorrybook/domain/time';
import { type ReactNode, useState } from 'react';
import { usePalette } from '@/theme/appearance';
import { FONTS } from '@/theme/fonts';
import { Row } from '../layout';
import { Body } from '../text';
import type { DateRowProps } from './DateRow';
import { FieldRow } from './FieldRow';

/**
 * The browser's own date input. It writes dates in the browser's locale, perhaps month
 * first, so it shows only while it has the focus.
 */
export function DateRow({
  value,
  onChange,
  min,
  max = '2099-12-31',
  optional = false,
  placeholder = optional ? 'Optional' : 'Choose',
  ...row
}: DateRowProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const { ink } = usePalette();
  return (
    <FieldRow {...row} focused={focused}>
      <Row flex={1} alignSelf="stretch" justifyContent="flex-end" position="relative">
        {!focused && (
          <Body color={value ? '$ink' : '$inkSoft'}>
            {value ? formatDay(value) : placeholder}
          </Body>
        )}
        <input
          type="date"
          aria-label={row.label}
          aria-invalid={Boolean(row.error)}
          disabled={row.disabled}
          value={value ?? ''}
          min={min}
          max={max}
          onChange={({ target }) => onChange(target.value || null)}
          onClick={({ currentTarget }) => currentTarget.showPicker()}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{
            position: 'absolute',
            right: 0,
            width: 150,
            height: '100%',
            padding: 0,
            border: 0,
            background: 'none',
            color: ink,
            font: `16px ${FONTS.medium}`,
            cursor: 'pointer',
            opacity: focused ? 1 : 0,
          }}
        />
      </Row>
    </FieldRow>
  );
}
