import { CircleCheck } from '@icons/CircleCheck';
import { FileUp } from '@icons/FileUp';
import type { ImportKind, ImportTally } from '@lorrybook/domain/transfer/calls';
import { countOf, formatCount } from '@lorrybook/domain/words';
import type { ReactNode } from 'react';
import {
  Banner,
  Button,
  Caption,
  Card,
  ProgressBar,
  Screen,
  Strong,
  useAction,
} from '@/components/kit';
import { ImportFaults } from '@/components/office/ImportFaults';
import { ImportGuide } from '@/components/office/ImportGuide';
import { ImportReview } from '@/components/office/ImportReview';
import { countOfKind } from '@/features/office/import-words';
import { type Importing, useImport } from '@/features/office/useImport';
import { useNav } from '@/navigation/useNav';

const LISTS = { parties: 'Parties', bookings: 'Bookings', rates: 'RateCard' } as const;

function Progress({
  kind,
  progress,
}: {
  kind: ImportKind;
  progress: ImportTally;
}): ReactNode {
  const { readyCount, doneCount, addedCount } = progress;
  if (doneCount === readyCount) {
    const known = readyCount - addedCount;
    return (
      <Banner
        tone="good"
        icon={CircleCheck}
        title={`${countOfKind(kind, addedCount)} imported`}
        message={
          known > 0 ? `${countOf(known, 'row')} had been added meanwhile.` : undefined
        }
      />
    );
  }
  return (
    <Card gap="$apart">
      <Strong>{`${formatCount(doneCount)} of ${countOfKind(kind, readyCount)}`}</Strong>
      <ProgressBar label="Imported" share={doneCount / readyCount} />
      <Caption>
        Leaving this screen stops the import. Choosing the same file again adds the rest.
      </Caption>
    </Card>
  );
}

function NextStep({
  kind,
  importing,
}: {
  kind: ImportKind;
  importing: Importing;
}): ReactNode {
  const nav = useNav();
  const { preview, progress, busy, start, pause } = importing;
  const choosing = useAction(importing.chooseFile);
  if (busy === 'importing')
    return <Button kind="secondary" label="Pause" onPress={pause} />;
  if (busy || !preview?.readyCount) {
    return (
      <Button
        icon={FileUp}
        label={busy ? 'Checking every row…' : 'Choose a file'}
        busy={Boolean(busy)}
        onPress={choosing.run}
      />
    );
  }
  const next = !progress
    ? { label: `Import ${countOfKind(kind, preview.readyCount)}`, onPress: start }
    : progress.doneCount < progress.readyCount
      ? { label: 'Resume', onPress: start }
      : {
          label: `See ${kind}`,
          onPress: () => nav.go(LISTS[kind]),
        };
  return (
    <>
      <Button {...next} />
      <Button
        kind="plain"
        size="small"
        label="Choose another file"
        onPress={choosing.run}
      />
    </>
  );
}

function ImportScreen({ kind }: { kind: ImportKind }): ReactNode {
  const importing = useImport(kind);
  const { fileName, preview, progress, failure } = importing;
  return (
    <Screen
      narrow
      title={`Import ${kind}`}
      subtitle={fileName}
      footer={<NextStep kind={kind} importing={importing} />}
    >
      {failure ? (
        <Banner
          tone="fault"
          title={progress ? 'The import has stopped' : 'Could not import this file'}
          message={failure}
        />
      ) : null}
      {!preview && <ImportGuide kind={kind} />}
      {preview && !progress && <ImportReview preview={preview} importing={importing} />}
      {progress && <Progress kind={kind} progress={progress} />}
      {progress && preview && <ImportFaults preview={preview} />}
    </Screen>
  );
}

export const ImportPartiesScreen = (): ReactNode => <ImportScreen kind="parties" />;
export const ImportRatesScreen = (): ReactNode => <ImportScreen kind="rates" />;
export const ImportBookingsScreen = (): ReactNode => <ImportScreen kind="bookings" />;
