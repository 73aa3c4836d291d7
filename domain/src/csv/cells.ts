import { STATES } from '../india/states';
import { parseDecimal, parseRupees } from '../money';
import type { CellReader } from './row';

// `1.500` is one and a half rupees here, and fifteen hundred where a point groups digits.
const POINT_OR_GROUP = /^\D*[1-9]\d{0,2}\.\d{3}$/;

function readRupees(text: string): number | null {
  // Excel's plain CSV saves ₹ as a question mark.
  const amount = text.replace(/^(-?)\?| ?(?:₹|rs\.?|inr)$/i, '$1').replace('−', '-');
  if (/^(?:₹\s*)?-$/.test(amount.trim())) return 0;
  if (POINT_OR_GROUP.test(amount)) return null;
  return parseRupees(amount.replace(/^(₹?\s*)\((.*)\)$|^(.*\d)-$/, '-$1$2$3'));
}

export const RUPEES: CellReader<number> = {
  read: readRupees,
  advice: 'Write rupees with at most two decimals after a point, like 1,25,000.50',
};

/** An account's balance. `Dr` is owed to us, and `Cr` is the party's credit. */
export const BALANCE: CellReader<number> = {
  read(text) {
    const [amount = '', side] = text.split(/ ?(dr|cr)\.?$/i);
    const paise = readRupees(amount);
    if (paise === null || !side) return paise;
    if (paise < 0) return null;
    return side.toLowerCase() === 'cr' ? 0 - paise : paise;
  },
  advice: `${RUPEES.advice}, with Cr or a minus sign for a credit`,
};

/** A number, perhaps followed by one of the units, each with what it multiplies by. */
function quantity(advice: string, units: [RegExp, number][] = []): CellReader<number> {
  return {
    advice,
    read(text) {
      const [, digits = '', unit = ''] = /^(.*?\d) ?([a-z]*)\.?$/i.exec(text) ?? [];
      const factor = unit ? units.find(([names]) => names.test(unit))?.[1] : 1;
      const amount = parseDecimal(digits);
      if (amount === null || !factor) return null;
      // Drops the binary dust that a spreadsheet's sums and our own multiplying leave.
      return Number((amount * factor).toPrecision(15));
    },
  };
}

const KG = /^kgs?$/i;
const TONNE = /^(?:m?t|tons?|tonnes?)$/i;

export const NUMBER = quantity('Write a number, like 1250.5');
export const COUNT = quantity('Write a whole number', [[/^(?:nos?|pcs|pkgs?)$/i, 1]]);
export const KILOGRAMS = quantity('Write kilograms, like 1250.5', [
  [KG, 1],
  [TONNE, 1000],
]);
export const TONNES = quantity('Write tonnes, like 7.5', [
  [TONNE, 1],
  [KG, 0.001],
]);

/** A phone or an e-way bill number, which a spreadsheet takes for a quantity. Of two, the first. */
export const LONG_NUMBER: CellReader<string> = {
  read: (text) =>
    /\d/.test(text)
      ? text
          .replace(/(\d{10}|\d{5}[ -]\d{5}) ?[/,;].*/, '$1')
          .replaceAll(',', '')
          .replace(/^(\d{10,})\.0+$/, '$1')
      : null,
  advice: 'Write it in digits',
};

const wordKey = (text: string): string =>
  text
    .toLowerCase()
    .replaceAll('&', 'and')
    .replace(/[^a-z\d]/g, '');

/** One of a few values, each under any of its names. */
export function oneOf<T extends string>(
  names: Record<T, readonly string[]>,
  advice: string
): CellReader<T> {
  const values = new Map(
    (Object.keys(names) as T[]).flatMap((value) =>
      [value, ...names[value]].map((name) => [wordKey(name), value] as const)
    )
  );
  return { read: (text) => values.get(wordKey(text)) ?? null, advice };
}

/** The letters on number plates, and older names. */
const STATE_ALIASES: Record<string, string> = {
  '01': 'JK,J&K',
  '02': 'HP',
  '03': 'PB',
  '04': 'CH',
  '05': 'UK,Uttaranchal',
  '06': 'HR',
  '07': 'DL,New Delhi',
  '08': 'RJ',
  '09': 'UP',
  '10': 'BR',
  '11': 'SK',
  '12': 'AR',
  '13': 'NL',
  '14': 'MN',
  '15': 'MZ',
  '16': 'TR',
  '17': 'ML',
  '18': 'AS',
  '19': 'WB',
  '20': 'JH',
  '21': 'OD,OR,Orissa',
  '22': 'CG,Chattisgarh',
  '23': 'MP',
  '24': 'GJ',
  '26': 'DD,DN,Dadra and Nagar Haveli,Daman and Diu',
  '27': 'MH',
  '29': 'KA',
  '30': 'GA',
  '31': 'LD',
  '32': 'KL',
  '33': 'TN',
  '34': 'PY,Pondicherry',
  '35': 'AN,Andaman and Nicobar',
  '36': 'TS,TG',
  '37': 'AP',
  '38': 'LA',
};

/** A state's GST code, from its name, its letters, its code or `27-Maharashtra`. */
export const STATE = oneOf(
  Object.fromEntries(
    STATES.map(({ code, name }) => [
      code,
      [name, code + name, name + code, String(Number(code))].concat(
        STATE_ALIASES[code]?.split(',') ?? []
      ),
    ])
  ),
  "Write the state's name or its GST code, like Maharashtra or 27"
);
