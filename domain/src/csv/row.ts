import type { z } from 'zod';

/** What is wrong with a row, which is numbered as a spreadsheet numbers it. */
export interface RowFault {
  row: number;
  /** The file's own heading. Empty where the whole row is at fault. */
  column: string;
  value: string;
  message: string;
}

/** Reads one kind of value. Null means that the text is not one, and `advice` says what is. */
export interface CellReader<T> {
  read(text: string): T | null;
  advice: string;
}

export interface Placement {
  index: number;
  heading: string;
}

/** Longer than any field, and short enough that no pattern takes long over it. */
export const MAX_CELL_LENGTH = 1000;

const CONTROL = /\p{Cc}/gu;
const NOTHING = /^(?:[-–—]+|n\.?\/?a\.?|nil|null|none)$/i;
/** `9.88E+09` has lost digits for good. */
const SHORTENED = /^-?\d(?:[.,]\d+)?e[+-]?\d+$/i;
const SPREADSHEET_ERROR = /^(?:#(?:N\/A|[A-Z/0]+[!?])|#{3,})$/;

export function describeFault({ column, value, message }: RowFault): string {
  const shown = value.length > 60 ? `${value.slice(0, 60)}…` : value;
  const subject = [column, shown && `“${shown}”`].filter(Boolean).join(' ');
  return subject ? `${subject}: ${message}` : message;
}

/** One line of text, without the wrapping that keeps a spreadsheet from changing a value. */
export function tidyCell(cell: string): string {
  return cell
    .replace(/[\u200B\u200E\u200F\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^=?"([^"]*)"$|^'(?=[=+\-@\d])/, '$1')
    .normalize();
}

/** A row's cells by column, which gathers its faults as they are read. */
export class CsvRow<Key extends string> {
  constructor(
    readonly number: number,
    readonly cells: readonly string[],
    private readonly placements: ReadonlyMap<Key, Placement>,
    readonly faults: RowFault[] = []
  ) {}

  private cell(key: Key): string {
    return this.cells[this.placements.get(key)?.index ?? -1] ?? '';
  }

  /** Empty where the column is missing, or the cell says `-` or `NA`. */
  peek(key: Key): string {
    return NOTHING.test(this.cell(key)) ? '' : this.cell(key);
  }

  text(key: Key): string {
    const text = this.peek(key);
    if (SPREADSHEET_ERROR.test(text))
      this.refuse(key, 'Fix this cell in the spreadsheet');
    return text;
  }

  /** Undefined for a cell that is empty, or at fault. */
  read<T>(key: Key, { read, advice }: CellReader<T>): T | undefined {
    const text = this.peek(key);
    if (SHORTENED.test(text)) {
      return this.refuse(
        key,
        'The spreadsheet has shortened this. Format its column as text'
      );
    }
    const value = text ? read(text) : undefined;
    if (value === null) this.refuse(key, advice);
    return value ?? undefined;
  }

  refuseUnreadableCells(): void {
    for (const key of this.placements.keys()) {
      const cell = this.cell(key);
      if (cell.length > MAX_CELL_LENGTH) this.refuse(key, 'Shorten this');
      if (cell.search(CONTROL) >= 0) this.refuse(key, 'Remove the unreadable character');
    }
  }

  /** Only a column's first fault is kept, since the others follow from it. */
  refuse(key: Key | undefined, message: string): undefined {
    const column = (key && this.placements.get(key)?.heading) ?? '';
    const isKnown = this.faults.some((fault) =>
      column ? fault.column === column : fault.message === message
    );
    if (isKnown) return;
    this.faults.push({
      row: this.number,
      column,
      value: key ? this.cell(key).replace(CONTROL, '\uFFFD') : '',
      message,
    });
  }

  /** Holds a record to the schema that its form uses. `blame` names the column of a field. */
  check<T>(
    schema: z.ZodType<T>,
    record: unknown,
    blame: (field: string) => Key | undefined
  ): T | undefined {
    const { data, error } = schema.safeParse(record);
    for (const { path, message } of error?.issues ?? []) {
      this.refuse(blame(String(path.at(-1))), message);
    }
    return data;
  }
}
