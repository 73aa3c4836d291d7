import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { usePalette } from '@/theme/appearance';
import { RADIUS, SIZE, SPACE } from '@/theme/scale';
import { Row } from './layout';
import { pressOrSpace } from './press';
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

/** One of two to four options, side by side. */
export function Segmented<T>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<T>): ReactNode {
  const palette = usePalette();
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
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={selected}
            {...pressOrSpace(() => onChange(option.value))}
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
