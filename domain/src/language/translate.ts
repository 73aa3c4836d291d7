import { upperFirst } from 'es-toolkit';
import { createInstance } from 'i18next';
import { formatCount } from '../words';
import { hi } from './hi';

/** An English sentence is its own key, so the type checker refuses one that has no translation. */
export type Phrase = keyof typeof hi.phrases;
/** One with no blanks, for a table of labels that are given to `t` when they are shown. */
export type PlainPhrase = Exclude<Phrase, `${string}{${string}`>;
export type Fault = keyof typeof hi.faults;

interface Translation {
  /** The language's name for itself. */
  name: string;
  phrases: Record<Phrase, string>;
  faults: Record<Fault, string>;
}

const TRANSLATIONS = { hi } satisfies Record<string, Translation>;

export type Language = 'en' | keyof typeof TRANSLATIONS;

export const LANGUAGE_NAMES = {
  en: 'English',
  ...Object.fromEntries(
    Object.entries(TRANSLATIONS).map(([code, { name }]) => [code, name])
  ),
} as Record<Language, string>;

type Blanks<Text> = Text extends `${string}{${infer Name}}${infer Rest}`
  ? Name | Blanks<Rest>
  : never;
type Values<Text> = [Blanks<Text>] extends [never]
  ? []
  : [values: Record<Blanks<Text>, string | number>];

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  fallbackLng: false,
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  interpolation: { prefix: '{', suffix: '}', escapeValue: false },
  resources: Object.fromEntries(
    Object.entries(TRANSLATIONS).map(([code, { phrases, faults }]) => [
      code,
      { translation: { ...phrases, ...faults } },
    ])
  ),
});

/** Only the app calls this. The server always speaks English. */
export function speak(language: Language): void {
  void i18n.changeLanguage(language);
}

/** The phrase in the user's language. Call it when the words are shown, not when a module loads. */
export function t<Text extends Phrase>(phrase: Text, ...[values]: Values<Text>): string {
  return i18n.t(phrase, { replace: values ?? {} });
}

/** For a message to someone whose language is not known: a line in each. */
export function inEveryLanguage<Text extends Phrase>(
  phrase: Text,
  ...[values]: Values<Text>
): string {
  return Object.keys(LANGUAGE_NAMES)
    .map((lng) => i18n.t(phrase, { lng, replace: values ?? {} }))
    .join('\n');
}

/** `tCount(3, '{n} package', '{n} packages')`. */
export function tCount(
  count: number,
  one: Extract<Phrase, `${string}{n}${string}`>,
  many: typeof one
): string {
  return i18n.t(count === 1 ? one : many, { replace: { n: formatCount(count) } });
}

/** For stored text that may be one of our phrases, such as a suggested reason. */
export function translateKnown(text: string): string {
  return Object.hasOwn(hi.phrases, text) ? i18n.t(text) : text;
}

/** A refusal or a field's error. It travels and is stored in English, until `translateFault` shows it. */
export function faultText<Text extends Fault>(
  text: Text,
  ...[values]: Values<Text>
): string {
  return i18n.t(text, { lng: 'en', replace: values ?? {} });
}

/** The values that make `text` of this fault, if any do, each translated where it is a phrase. */
function blanksOf(fault: string, text: string): Record<string, string> | undefined {
  const [opening = '', ...parts] = fault.split('{');
  if (!text.startsWith(opening)) return undefined;
  const values: Record<string, string> = {};
  let at = opening.length;
  for (const part of parts) {
    const [name = '', after = ''] = part.split('}');
    const end = after ? text.indexOf(after, at) : text.length;
    if (end < 0) return undefined;
    const value = text.slice(at, end);
    // A status, or the name of a thing, is in small letters inside a sentence.
    values[name] = Object.hasOwn(hi.phrases, upperFirst(value))
      ? i18n.t(upperFirst(value))
      : value;
    at = end + after.length;
  }
  return at === text.length ? values : undefined;
}

/** Text that `faultText` made, in the user's language. Any other comes back as it is. */
export function translateFault(text: string): string {
  if (i18n.language === 'en') return text;
  if (Object.hasOwn(hi.faults, text)) return i18n.t(text);
  for (const fault of Object.keys(hi.faults)) {
    const replace = blanksOf(fault, text);
    if (replace) return i18n.t(fault, { replace });
  }
  return text;
}
