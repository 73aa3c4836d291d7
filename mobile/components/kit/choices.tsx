import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { Pressable, type View } from 'react-native';
import { usePalette } from '@/theme/appearance';
import { RADIUS, SIZE, SPACE } from '@/theme/scale';
import { useEnterStop, useHasKeyboard } from './form/enter-order';
import { Row } from './layout';
import { type KeyPress, pressOrSpace } from './press';
import { Strong } from './text';

export interface Option<T> {
  value: T;
  label: string;
  /** A second line, where the options are shown in a sheet. */
  detail?: string;
}

interface ChoiceProps<T> {
  /** The spoken name of the group. */
  label: string;
  options: readonly Option<T>[];
  value: T | null | undefined;
  onChange: (value: T) => void;
}

/** Options from a table of labels, such as `ROLE_LABELS`. */
export function optionsOf<T extends string>(labels: Record<T, string>): Option<T>[] {
  return (Object.keys(labels) as T[]).map((value) => ({ value, label: labels[value] }));
}

interface ChipProps {
  label: string;
  onPress: () => unknown;
  /** Left out, the chip is a plain button, such as a suggestion. */
  selected?: boolean;
}

export function Chip({ label, onPress, selected }: ChipProps): ReactNode {
  const palette = usePalette();
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      {...(selected === undefined ? { onPress: () => onPress() } : pressOrSpace(onPress))}
      style={({ pressed }) => ({
        justifyContent: 'center',
        minHeight: SIZE.touch,
        maxWidth: '100%',
        alignItems: 'center',
        minWidth: SIZE.touch + SIZE.marker,
        paddingHorizontal: SPACE.apart,
        borderRadius: RADIUS.pill,
        backgroundColor: selected ? palette.ink : palette.raised,
        opacity: pressed ? 0.6 : 1,
      })}
    >
      <Strong fontSize="$small" color={selected ? '$ground' : '$ink'} numberOfLines={1}>
        {label}
      </Strong>
    </Pressable>
  );
}

/** One of many short options, wrapping over lines. */
export function Chips<T>({ label, options, value, onChange }: ChoiceProps<T>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} flexWrap="wrap" gap="$near">
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const ARROW_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

/** One of two to four options, side by side. The arrow keys move among them. */
export function Segmented<T>({
  label,
  options,
  value,
  onChange,
  ref,
}: ChoiceProps<T> & { ref?: Ref<View> }): ReactNode {
  const palette = usePalette();
  const chosen = options.findIndex((option) => option.value === value);
  const nodes = useRef<(View | null)[]>([]);
  const first = useRef<View>(null);
  useImperativeHandle(ref, () => first.current as View, []);
  const moveOn = useEnterStop({
    node: first,
    passed: !useHasKeyboard(),
    onArrive: () => nodes.current[chosen]?.focus(),
  });
  const onKey = (event: KeyPress, index: number): void => {
    const step = ARROW_STEPS[event.key] ?? 0;
    const target = (index + step + options.length) % options.length;
    const option = options[target] as Option<T>;
    if (step !== 0) {
      onChange(option.value);
      nodes.current[target]?.focus();
    } else if (event.key === 'Enter' && moveOn) {
      event.preventDefault();
      // A question that has no default is not answered by passing through it.
      if (chosen >= 0 && chosen !== index) onChange(option.value);
      moveOn();
    }
  };
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      flexWrap="wrap"
      alignItems="stretch"
      padding="$hair"
      borderRadius="$block"
      backgroundColor="$raised"
    >
      {options.map((option, index) => {
        const selected = index === chosen;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={selected}
            ref={(node) => {
              nodes.current[index] = node;
              if (index === 0) first.current = node;
            }}
            {...pressOrSpace(
              () => onChange(option.value),
              (event) => onKey(event, index)
            )}
            style={({ pressed }) => ({
              flexGrow: 1,
              justifyContent: 'center',
              minWidth: SIZE.touch,
              maxWidth: '100%',
              minHeight: SIZE.touch,
              paddingHorizontal: SPACE.close,
              borderRadius: RADIUS.block - 2,
              backgroundColor: selected ? palette.ink : 'transparent',
              opacity: pressed ? 0.6 : 1,
            })}
          >
            <Strong
              fontSize="$small"
              lineHeight="$caption"
              textAlign="center"
              color={selected ? '$ground' : '$inkSoft'}
            >
              {option.label}
            </Strong>
          </Pressable>
        );
      })}
    </Row>
  );
}
