import { type ReactNode, useContext, useState } from 'react';
import { SIZE, SPACE } from '@/theme/scale';
import { Input, type InputProps } from '../Input';
import { Body } from '../text';
import { type FieldLook, FieldRow } from './FieldRow';
import { SubmitContext } from './submit-context';

export interface InputRowProps extends FieldLook, InputProps {
  error?: string;
  warning?: string;
  stacked?: boolean;
  /** Such as `kg`, after the value. */
  unit?: string;
  /** What a screen reader says, where several rows have the same label. */
  spokenLabel?: string;
}

/** A typed row that belongs to no form. The fields are built on it. */
export function InputRow({
  label,
  icon,
  hint,
  error,
  warning,
  multiline,
  stacked = multiline,
  unit,
  disabled,
  spokenLabel = label,
  onFocus,
  onBlur,
  ...input
}: InputRowProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const submit = useContext(SubmitContext);
  return (
    <FieldRow {...{ label, icon, hint, error, warning, stacked, focused }}>
      <Input
        aria-label={spokenLabel}
        aria-invalid={Boolean(error)}
        readOnly={disabled}
        multiline={multiline}
        onSubmitEditing={multiline ? undefined : submit}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          !stacked && { flex: 1, textAlign: 'right' },
          multiline && {
            minHeight: SIZE.textArea,
            paddingVertical: SPACE.apart,
            textAlignVertical: 'top',
          },
        ]}
      />
      {unit && !stacked ? (
        <Body color="$inkSoft" flexShrink={0} marginLeft="$-close">
          {unit}
        </Body>
      ) : null}
    </FieldRow>
  );
}
