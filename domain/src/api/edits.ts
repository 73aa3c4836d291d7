import { isEqual, isPlainObject, pick, union } from 'es-toolkit';
import { z } from 'zod';
import type { Call, CallBody } from './call';
import { Refusal } from './problem';

export type Values = Record<string, unknown>;

/** What a save changes, with what each of those fields was when its editor began. */
export type Edit<Fields> = Partial<Fields> & { was?: Values };

/** An edit as the app makes one: never without `was`. */
export type CheckedEdit<Fields> = Partial<Fields> & { was: Values };

/** That, as the body of a call. */
export type EditBody<C extends Call> = CheckedEdit<CallBody<C>>;

const wasField = z
  .record(z.string(), z.unknown())
  .optional()
  .describe(
    'What each changed field was when you read it. One that someone has changed since is refused as `stale_edit`, and a list is merged item by item'
  );

/** The body of a call that changes some of these fields. */
export function editOf<Shape extends z.ZodRawShape>(
  fields: z.ZodObject<Shape>
): z.ZodObject<
  { [Name in keyof Shape]: z.ZodOptional<Shape[Name]> } & { was: typeof wasField }
> {
  return z.object({ ...fields.partial().shape, was: wasField }) as never;
}

/** Fields that mean something only together, in any record that has the first of them. */
const TOGETHER = [
  ['city', 'stateCode'],
  ['toCity', 'toStateCode'],
  ['pickupCity', 'pickupStateCode'],
  ['destCity', 'destStateCode'],
  ['capacityT', 'type', 'vehicleType'],
  ['basis', 'vehicleType', 'ratePaise'],
  ['rateBasis', 'ratePaise'],
  ['driverMemberId', 'hiredDriverName'],
];

/** Each field of a record, alone or with those that it belongs with. */
function fieldGroups(record: Values): string[][] {
  const groups = TOGETHER.filter(([first = '']) => first in record).map((group) =>
    group.filter((name) => name in record)
  );
  const alone = Object.keys(record).filter((name) => !groups.flat().includes(name));
  return [...groups, ...alone.map((name) => [name])];
}

export const isSame = (one: unknown, other: unknown): boolean =>
  isEqual(one ?? null, other ?? null);

const differIn = (names: string[], one: Values, other: Values): boolean =>
  names.some((name) => !isSame(one[name], other[name]));

/** The edit that turns the record that a form opened with into what it holds now. */
export function editBetween<Fields extends Values>(
  opened: Values,
  typed: Fields
): CheckedEdit<Fields> {
  const changed = fieldGroups(typed)
    .filter((names) => differIn(names, opened, typed))
    .flat();
  const was = Object.fromEntries(changed.map((name) => [name, opened[name] ?? null]));
  return { ...(pick(typed, changed) as Partial<Fields>), was };
}

/** Two people's versions of something, and the one from which both began. */
export type Versions<T> = Record<'base' | 'mine' | 'theirs', T>;

const identityOf = (item: unknown): unknown =>
  isPlainObject(item) ? (item.id ?? item.key) : item;

function mergeParts(
  { base, mine, theirs }: Versions<Map<unknown, unknown>>,
  onClash: () => void
): [unknown, unknown][] {
  return union([...theirs.keys()], [...mine.keys()]).flatMap((key) => {
    const versions = {
      base: base.get(key),
      mine: mine.get(key),
      theirs: theirs.get(key),
    };
    const part = mergeValue(versions, onClash);
    return part === undefined ? [] : [[key, part]];
  });
}

/** A list is merged item by item, and an object field by field. In a clash, `mine` stands. */
function mergeValue(
  { base, mine, theirs }: Versions<unknown>,
  onClash: () => void
): unknown {
  if (isSame(mine, base)) return theirs;
  if (isSame(theirs, base) || isSame(theirs, mine)) return mine;
  const inParts = (
    partsOf: (whole: never) => [unknown, unknown][]
  ): [unknown, unknown][] =>
    mergeParts(
      {
        base: new Map(partsOf(base as never)),
        mine: new Map(partsOf(mine as never)),
        theirs: new Map(partsOf(theirs as never)),
      },
      onClash
    );
  const all = [base, mine, theirs];
  if (all.every(Array.isArray)) {
    const items = inParts((list: unknown[]) =>
      list.map((item) => [identityOf(item), item])
    );
    return items.map(([, item]) => item);
  }
  if (all.every((each) => isPlainObject(each) && identityOf(each) === identityOf(mine))) {
    return Object.fromEntries(inParts(Object.entries));
  }
  onClash();
  return mine;
}

interface Merge<Fields> {
  values: Fields;
  /** The fields that both changed, in different ways. They hold `mine`. */
  clashes: string[];
}

/** Takes `theirs` into `mine`. It goes by the values alone, so no field can be left out. */
export function mergeEdits<Fields extends Values>({
  base,
  mine,
  theirs,
}: Versions<Values> & { mine: Fields }): Merge<Fields> {
  const values: Values = { ...mine };
  const clashes = new Set<string>();
  for (const names of fieldGroups(mine)) {
    const [name = '', ...others] = names;
    if (!differIn(names, base, theirs)) continue;
    if (!differIn(names, base, mine)) Object.assign(values, pick(theirs, names));
    else if (others.length === 0) {
      const versions = { base: base[name], mine: mine[name], theirs: theirs[name] };
      values[name] = mergeValue(versions, () => clashes.add(name));
    } else if (differIn(names, mine, theirs)) for (const each of names) clashes.add(each);
  }
  return { values: values as Fields, clashes: [...clashes] };
}

/** The columns that an edit sets. `stored` must be locked until they are written. */
export function applyEdit<Changes extends { was?: Values | undefined }>(
  stored: object,
  { was, ...mine }: Changes
): Omit<Changes, 'was'> {
  if (!was) return mine;
  const theirs = pick(stored as Values, Object.keys(mine));
  const { values, clashes } = mergeEdits({ base: { ...theirs, ...was }, mine, theirs });
  if (clashes.length === 0) return values;
  const message = 'Someone else has changed this since you opened it';
  throw new Refusal(409, 'stale_edit', `${message}.`, {
    errors: clashes.map((path) => ({ path, message })),
    stored: theirs,
  });
}
