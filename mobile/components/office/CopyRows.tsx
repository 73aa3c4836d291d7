import { Copy } from '@icons/Copy';
import type { ReactNode } from 'react';
import { Group, Pill, useAction, ValueRow } from '@/components/kit';
import { copyText } from '@/platform/share-text';

/** Values to hand to another system, by their labels. */
export function CopyRows({ values }: { values: Record<string, string> }): ReactNode {
  const copy = useAction(copyText);
  return (
    <Group>
      {Object.entries(values).map(([label, text]) => (
        <ValueRow
          key={label}
          label={label}
          detail={text}
          trailing={
            <Pill
              icon={Copy}
              label={`Copy ${label.toLowerCase()}`}
              onPress={() => copy.run(text)}
            />
          }
        />
      ))}
    </Group>
  );
}
