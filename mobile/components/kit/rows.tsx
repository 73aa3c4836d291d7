import { ChevronRight } from '@icons/ChevronRight';
import type { ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';
import { usePalette } from '@/theme/appearance';
import type { Tone } from '@/theme/palette';
import { RADIUS } from '@/theme/scale';
import type { Icon } from './icon';
import { Column, Row, Spread } from './layout';
import { pressOrSpace } from './press';
import { Body, Caption, Strong } from './text';

export interface RowProps {
  label: string;
  icon?: Icon;
  /** A second line under the label. */
  detail?: string;
  value?: string;
  /** The colour of the value, or of the label if there is no value. */
  tone?: Tone;
  /** Bold, as for a total. */
  strong?: boolean;
  /** Drawn at the far right, such as a badge or a `Pill`. */
  trailing?: ReactNode;
}

/** A label with its value. */
export function ValueRow({
  label,
  icon: Glyph,
  detail,
  value,
  tone,
  strong = false,
  trailing,
}: RowProps): ReactNode {
  const Words = strong ? Strong : Body;
  const labelTone = value ? undefined : tone;
  return (
    <Row
      gap="$apart"
      minHeight="$row"
      paddingHorizontal="$margin"
      paddingVertical="$tight"
    >
      {Glyph && <Glyph size="$icon" color={`$${labelTone ?? 'inkSoft'}`} />}
      <Column flex={1} paddingVertical="$close">
        <Spread>
          <Words color={`$${labelTone ?? 'ink'}`}>{label}</Words>
          {value ? (
            <Words color={`$${tone ?? (strong ? 'ink' : 'inkSoft')}`}>{value}</Words>
          ) : null}
        </Spread>
        {detail ? <Caption>{detail}</Caption> : null}
      </Column>
      {trailing}
    </Row>
  );
}

/** Darkens whatever it holds while it is pressed. */
export function PressableRow(props: PressableProps & { ref?: Ref<View> }): ReactNode {
  const { raised } = usePalette();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => ({
        backgroundColor: pressed ? raised : 'transparent',
        borderRadius: RADIUS.block,
        opacity: props.disabled ? 0.5 : 1,
      })}
    />
  );
}

interface LinkRowProps extends RowProps {
  onPress: () => unknown;
  disabled?: boolean;
}

/** Opens something. It has a chevron unless `trailing` is given, or is null. */
export function LinkRow({
  onPress,
  disabled,
  trailing = <ChevronRight size="$iconSmall" color="$inkSoft" />,
  ...row
}: LinkRowProps): ReactNode {
  return (
    <PressableRow disabled={disabled} onPress={() => onPress()}>
      <ValueRow {...row} trailing={trailing} />
    </PressableRow>
  );
}

export interface SwitchRowProps extends Pick<RowProps, 'label' | 'icon' | 'detail'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so that a thumb cannot miss it. */
export function SwitchRow({
  value,
  onChange,
  disabled,
  ...row
}: SwitchRowProps): ReactNode {
  return (
    <PressableRow
      role="switch"
      aria-label={row.label}
      aria-checked={value}
      disabled={disabled}
      {...pressOrSpace(() => disabled || onChange(!value))}
    >
      <ValueRow
        {...row}
        trailing={
          <Row
            width="$control"
            padding="$tight"
            borderRadius="$pill"
            justifyContent={value ? 'flex-end' : 'flex-start'}
            backgroundColor={value ? '$marigold' : '$line'}
          >
            <Column
              width="$knob"
              height="$knob"
              borderRadius="$pill"
              backgroundColor={value ? '$onMarigold' : '$inkSoft'}
            />
          </Row>
        }
      />
    </PressableRow>
  );
}
