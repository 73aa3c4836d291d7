import type { ImportPreview } from '@lorrybook/domain/transfer/calls';
import { importColumns } from '@lorrybook/domain/transfer/template';
import type { ReactNode } from 'react';
import { useMe } from '@/api/session';
import { ChoiceRow, Group } from '@/components/kit';

const UNREAD = '';

interface ImportColumnsProps {
  preview: ImportPreview;
  onChoose: (heading: string, readAs: string | null) => void;
}

/** Each of the file's headings with what it is read as, which the admin can change. */
export function ImportColumns({ preview, onChoose }: ImportColumnsProps): ReactNode {
  const { customFields } = useMe().company;
  const ours = new Set(
    importColumns(preview.kind, customFields).map(({ heading }) => heading)
  );
  const options = [
    { value: UNREAD, label: 'Not imported' },
    ...[...ours].map((heading) => ({ value: heading, label: heading })),
  ];
  return (
    <Group title="Your headings are read as" note="Tap one to change it.">
      {preview.columns.map(({ heading, readAs }) => (
        <ChoiceRow
          key={`${heading} ${readAs}`}
          label={heading}
          options={options}
          value={readAs ?? UNREAD}
          onChange={(chosen) => onChoose(heading, chosen || null)}
        />
      ))}
    </Group>
  );
}
