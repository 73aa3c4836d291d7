import { ChevronRight } from '@icons/ChevronRight';
import { t, translateFault } from '@lorrybook/domain/language/translate';
import type { ReactNode, Ref } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { PixelRatio, type View } from 'react-native';
import { useIsDesk } from '@/theme/desk';
import { SPACE } from '@/theme/scale';
import type { Icon } from '../icon';
import { Column, Row } from '../layout';
import type { KeyPress } from '../press';
import { PressableRow } from '../rows';
import { Body, Caption } from '../text';

export interface FieldLook {
  label: string;
  icon?: Icon;
  /** Help under the row, until an error takes its place. */
  hint?: string;
  placeholder?: string;
  disabled?: boolean;
}

/** What ties a field to its form. */
export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

interface FieldNoteProps {
  error?: string;
  warning?: string;
  hint?: string;
}

export function FieldNote({ error, warning, hint }: FieldNoteProps): ReactNode {
  const note = error ? translateFault(error) : (warning ?? hint);
  if (!note) return null;
  return (
    <Caption
      role={error ? 'alert' : undefined}
      color={error ? '$fault' : warning ? '$waiting' : '$inkSoft'}
      paddingBottom="$easy"
    >
      {note}
    </Caption>
  );
}

interface FieldRowProps extends FieldLook, FieldNoteProps {
  focused?: boolean;
  /** The label above the value, which leaves a long value the whole width. */
  stacked?: boolean;
  /** The most of the line that the label takes before it wraps. */
  labelWidth?: `${number}%`;
  trailing?: ReactNode;
  children: ReactNode;
}

const BESIDE_FIRST_LINES = { alignSelf: 'flex-start', marginTop: SPACE.label } as const;

/** Icon, label and control on one line, with the error under them. */
export function FieldRow({
  label,
  icon: Glyph,
  focused = false,
  stacked = false,
  labelWidth = '55%',
  error,
  warning,
  hint,
  trailing,
  children,
}: FieldRowProps): ReactNode {
  const accent = error ? '$fault' : focused ? '$marigold' : undefined;
  return (
    <Column paddingHorizontal="$margin">
      <Row gap="$apart" minHeight="$row">
        {Glyph && (
          <Column {...(stacked && BESIDE_FIRST_LINES)}>
            <Glyph size="$icon" color={accent ?? '$inkSoft'} />
          </Column>
        )}
        {stacked ? (
          <Column flex={1} paddingTop="$easy">
            <Caption color={accent ?? '$inkSoft'} marginBottom="$-close">
              {label}
            </Caption>
            {children}
          </Column>
        ) : (
          <>
            <Body
              color={accent ?? '$ink'}
              flexShrink={0}
              maxWidth={labelWidth}
              paddingVertical="$near"
            >
              {label}
            </Body>
            {children}
          </>
        )}
        {trailing}
      </Row>
      <FieldNote error={error} warning={warning} hint={hint} />
    </Column>
  );
}

export interface PickRowProps extends FieldLook {
  value: string | null | undefined;
  /** A second line under the value. */
  detail?: string;
  error?: string;
  onPress: () => void;
  onKeyDown?: (event: KeyPress) => void;
  /** Pass a form field's `ref`, and a failed save brings the row into view. */
  ref?: Ref<View>;
}

/** A row that shows a chosen value, and opens whatever chooses it. A long one goes under its label. */
export function PickRow({
  value,
  detail,
  placeholder = t('Choose'),
  onPress,
  onKeyDown,
  ref,
  ...row
}: PickRowProps): ReactNode {
  const desk = useIsDesk();
  const letters = `${row.label}${value}`.length * PixelRatio.getFontScale();
  const stacked = Boolean(value) && letters > (desk ? 46 : 26);
  const textAlign = stacked ? 'left' : 'right';
  const chosen = (
    <Column flex={stacked ? undefined : 1} paddingVertical="$near">
      <Body textAlign={textAlign} numberOfLines={2} color={value ? '$ink' : '$inkSoft'}>
        {value || placeholder}
      </Body>
      {detail ? (
        <Caption textAlign={textAlign} numberOfLines={1}>
          {detail}
        </Caption>
      ) : null}
    </Column>
  );
  const chevron = (
    <Column marginLeft="$-close" marginRight="$-tight">
      <ChevronRight size="$iconSmall" color="$inkSoft" />
    </Column>
  );
  return (
    <PressableRow ref={ref} disabled={row.disabled} onPress={onPress} {...{ onKeyDown }}>
      <FieldRow {...row} stacked={stacked} trailing={chevron}>
        {chosen}
      </FieldRow>
    </PressableRow>
  );
}
