import { Download } from '@icons/Download';
import type { ImportKind } from '@lorrybook/domain/transfer/calls';
import { importTemplate } from '@lorrybook/domain/transfer/template';
import type { ReactNode } from 'react';
import { useMe } from '@/api/session';
import { Group, LinkRow, useAction, ValueRow } from '@/components/kit';
import { shareCsv } from '@/features/office/share-csv';

const POINTS: Record<ImportKind, Record<string, string>> = {
  parties: {
    'Only the name is needed':
      'A missing phone or city is asked for at the party’s first booking.',
    'Opening balance': 'What they owe you. Write Cr or a minus sign for a credit.',
    'Nothing is added twice': 'A party that is already here keeps its details.',
  },
  bookings: {
    'Date, parties, destination and freight':
      'Every row needs these, and a parcel needs its weight. Dates are read day first.',
    'New parties are added': 'Give the phone of any that is not here yet.',
    'Each comes in as Booked':
      'It gets the next number of its branch, and keeps its paper LR number.',
    'A Paid row comes in paid': 'In full, unless a Received column gives the amount.',
    'Nothing is added twice': 'Fix the rows at fault, then choose the same file again.',
  },
  rates: {
    'From, To and Rate': 'Every row needs these.',
    'A basis or a vehicle type': 'Write Per kg or Per package, or name the vehicle type.',
    'A new rate replaces the old': 'The preview lists each rate that changes.',
  },
};

export function ImportGuide({ kind }: { kind: ImportKind }): ReactNode {
  const { customFields } = useMe().company;
  const template = useAction(() =>
    shareCsv(`${kind} template`, importTemplate(kind, customFields))
  );
  return (
    <>
      <Group>
        {Object.entries(POINTS[kind]).map(([label, detail]) => (
          <ValueRow key={label} label={label} detail={detail} />
        ))}
      </Group>
      <Group note="Your own sheet works too, as .xlsx or “CSV UTF-8”. You see a preview before anything is added.">
        <LinkRow
          icon={Download}
          label="Download the template"
          tone="marigold"
          trailing={null}
          onPress={template.run}
        />
      </Group>
    </>
  );
}
