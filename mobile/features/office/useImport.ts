import { Refusal } from '@lorrybook/domain/api/problem';
import type { ColumnChoices } from '@lorrybook/domain/csv/header';
import {
  type ImportKind,
  type ImportPreview,
  type ImportTally,
  MAX_IMPORT_BYTES,
} from '@lorrybook/domain/transfer/calls';
import { useEffect, useRef, useState } from 'react';
import { importNextRows, previewImport } from '@/actions/transfer';
import { holdingChanges, refreshEverything } from '@/api/refresh';
import { messageOf } from '@/lib/errors';
import { pickDocument } from '@/platform/pick-document';

// Phones and browsers disagree about what type a CSV file has.
const FILE_TYPES = [
  ...['text/*', 'application/csv', 'application/vnd.ms-excel', '.csv'],
  ...['application/vnd.openxmlformats-officedocument.spreadsheetml.sheet', '.xlsx'],
];

/** A file, and how the admin wants it read. */
interface Reading {
  file: Blob;
  columns: ColumnChoices;
  leavesOutTwins: boolean;
}

interface ImportState {
  fileName?: string;
  reading?: Reading;
  preview?: ImportPreview;
  /** Set from the moment that the import starts. */
  progress?: ImportTally;
  busy?: 'reading' | 'importing';
  failure?: string;
}

export interface Importing extends ImportState {
  chooseFile: () => Promise<void>;
  chooseColumn: (heading: string, readAs: string | null) => void;
  leaveOutTwins: (leavesOutTwins: boolean) => void;
  /** Starts, or goes on from where it stopped. */
  start: () => Promise<void>;
  pause: () => void;
}

/** The server reads and holds the rows, so a large file costs the screen nothing. */
export function useImport(kind: ImportKind): Importing {
  const [state, setState] = useState<ImportState>({});
  const update = (changes: ImportState): void =>
    setState((last) => ({ ...last, ...changes }));
  const wanted = useRef(false);
  useEffect(
    () => () => {
      wanted.current = false;
    },
    []
  );

  async function chooseFile(): Promise<void> {
    const file = await pickDocument(FILE_TYPES);
    if (!file) return;
    const fileName = file.name;
    if ((file.size ?? 0) > MAX_IMPORT_BYTES) {
      const megabytes = MAX_IMPORT_BYTES / 2 ** 20;
      return setState({
        fileName,
        failure: `A file can be at most ${megabytes} MB. Split it.`,
      });
    }
    setState({ fileName });
    await read({ file: file.blob, columns: {}, leavesOutTwins: false });
  }

  /** The last preview stays if this fails, with the choices that it was read by. */
  async function read(reading: Reading): Promise<void> {
    update({ busy: 'reading', failure: undefined });
    try {
      const columns = JSON.stringify(reading.columns);
      const twins = reading.leavesOutTwins ? 'skip' : 'add';
      const preview = await previewImport(
        { kind, columns, twins },
        { file: reading.file }
      );
      update({ reading, preview, busy: undefined });
    } catch (error) {
      update({ failure: messageOf(error), busy: undefined });
    }
  }

  function readAgain(changes: Partial<Reading>): void {
    if (state.reading && !state.busy) void read({ ...state.reading, ...changes });
  }

  function chooseColumn(heading: string, readAs: string | null): void {
    const others = Object.entries(state.reading?.columns ?? {}).filter(
      ([, chosen]) => !chosen || chosen !== readAs
    );
    readAgain({ columns: { ...Object.fromEntries(others), [heading]: readAs } });
  }

  async function start(): Promise<void> {
    if (!state.preview || wanted.current) return;
    const { id, readyCount } = state.preview;
    let progress = state.progress ?? { readyCount, doneCount: 0, addedCount: 0 };
    wanted.current = true;
    update({ progress, busy: 'importing', failure: undefined });
    try {
      await holdingChanges(async () => {
        while (wanted.current && progress.doneCount < readyCount) {
          progress = await importNextRows(id);
          update({ progress });
        }
      });
    } catch (error) {
      // After a refusal the preview is of no more use. Any other failure can be resumed.
      const dropped = error instanceof Refusal && {
        preview: undefined,
        progress: undefined,
      };
      update({ failure: messageOf(error), ...dropped });
    }
    wanted.current = false;
    update({ busy: undefined });
    void refreshEverything();
  }

  const pause = (): void => {
    wanted.current = false;
  };
  const leaveOutTwins = (leavesOutTwins: boolean): void => readAgain({ leavesOutTwins });
  return { ...state, chooseFile, chooseColumn, leaveOutTwins, start, pause };
}
