import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font, type GlyphRun } from 'fontkit';

/** The scripts of India's 22 scheduled languages, as Unicode and Noto both name them. */
const SCRIPTS = [
  'Devanagari',
  'Bengali',
  'Gurmukhi',
  'Gujarati',
  'Oriya',
  'Tamil',
  'Telugu',
  'Kannada',
  'Malayalam',
  'Arabic',
  'Ol_Chiki',
  'Meetei_Mayek',
] as const;
export type Script = (typeof SCRIPTS)[number] | 'Latin';

// A run goes on through the joiners, dandas and marks that its script shares with others.
export const SCRIPT_RUN = new RegExp(
  `${SCRIPTS.map(
    (name) =>
      `(?<${name}>\\p{scx=${name}}(?<![\\u02bc\\p{sc=Inherited}])[\\p{scx=${name}}\\u200c\\u200d]*)`
  ).join('|')}|[ -~]+|[^]`,
  'gu'
);

export interface Run {
  script: Script;
  text: string;
}

/** Cuts text wherever it needs another font. */
export function scriptRuns(text: string): Run[] {
  const runs: Run[] = [];
  for (const match of text.matchAll(SCRIPT_RUN)) {
    const script = SCRIPTS.find((name) => match.groups?.[name]) ?? 'Latin';
    const last = runs.at(-1);
    if (last?.script === script) last.text += match[0];
    else runs.push({ script, text: match[0] });
  }
  return runs;
}

const WORDS_KEPT = 2_000;

/** Shaping is half of a PDF's time, and most of a proof's words were on the one before. */
function rememberingWords(font: Font): Font {
  const shape = font.layout.bind(font);
  const shaped = new Map<string, GlyphRun>();
  font.layout = (word) => {
    const run = shaped.get(word) ?? shape(word);
    if (shaped.size >= WORDS_KEPT) shaped.clear();
    shaped.set(word, run);
    // pdfkit scales the positions in place, so it gets a copy.
    const positions = run.positions.map((position) => ({ ...position }));
    return Object.assign(Object.create(run), { positions });
  };
  return font;
}

const { resolve } = createRequire(import.meta.url);
const parsed = new Map<string, Font>();

/** Parsing a font costs several PDFs' worth of time, so each is parsed once, when first needed. */
export function fontFor(script: Script, bold: boolean): Font {
  const words = ['Noto', 'Sans', ...(script === 'Latin' ? [] : script.split('_'))];
  const weight = bold ? '700Bold' : '400Regular';
  const file = `@expo-google-fonts/${words.join('-').toLowerCase()}/${weight}/${words.join('')}_${weight}.ttf`;
  const font =
    parsed.get(file) ?? rememberingWords(create(readFileSync(resolve(file))) as Font);
  parsed.set(file, font);
  return font;
}
