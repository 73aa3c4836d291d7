import { type ReactNode, useContext } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FONTS } from '@/theme/fonts';
import { SIZE, TEXT } from '@/theme/scale';
import { Card } from '../Card';
import { Input } from '../Input';
import { Caption } from '../text';
import { FieldNote } from './FieldRow';
import { InputRow, type InputRowProps } from './InputRow';
import { SubmitContext } from './submit-context';
import { DECIMAL, type NumberBound, RUPEES, useTypedNumber } from './useTypedNumber';

type NumberFieldProps<Values extends FieldValues, Output> = NumberBound<Values, Output> &
  InputRowProps;

/** Its value is a number. `whole` shows a keypad with no decimal point. */
export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  emptyAs,
  whole = false,
  ...row
}: NumberFieldProps<Values, Output> & { whole?: boolean }): ReactNode {
  const typed = useTypedNumber({ control, name, emptyAs }, DECIMAL);
  return (
    <InputRow
      inputMode={whole ? 'numeric' : 'decimal'}
      placeholder="0"
      selectTextOnFocus
      {...row}
      {...typed}
    />
  );
}

/** Rupees on the screen, whole paise in the form. */
export function RupeesField<Values extends FieldValues, Output>({
  control,
  name,
  emptyAs,
  ...row
}: NumberFieldProps<Values, Output>): ReactNode {
  const typed = useTypedNumber({ control, name, emptyAs }, RUPEES);
  return (
    <InputRow
      inputMode="decimal"
      placeholder="₹0"
      selectTextOnFocus
      {...row}
      {...typed}
    />
  );
}

type AmountFieldProps<Values extends FieldValues, Output> = NumberBound<Values, Output> &
  Pick<InputRowProps, 'label' | 'hint' | 'autoFocus'>;

/** The one amount that a form is about, on a card of its own. Its value is whole paise. */
export function AmountField<Values extends FieldValues, Output>({
  label,
  hint,
  autoFocus,
  ...bound
}: AmountFieldProps<Values, Output>): ReactNode {
  const { error, ...typed } = useTypedNumber(bound, RUPEES);
  const submit = useContext(SubmitContext);
  const fontSize = (typed.value?.length ?? 0) > 12 ? TEXT.longAmount : TEXT.amount;
  return (
    <Card alignItems="center" gap={0} paddingBottom="$close">
      <Caption color={error ? '$fault' : '$inkSoft'}>{label}</Caption>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        inputMode="decimal"
        placeholder="₹0"
        selectTextOnFocus
        autoFocus={autoFocus}
        onSubmitEditing={submit}
        maxFontSizeMultiplier={1.2}
        {...typed}
        style={{
          width: '100%',
          minHeight: SIZE.amountField,
          fontFamily: FONTS.bold,
          fontSize,
          textAlign: 'center',
        }}
      />
      <FieldNote error={error} hint={hint} />
    </Card>
  );
}
