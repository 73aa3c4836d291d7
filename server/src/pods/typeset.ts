import { fontFor, type Run, scriptRuns } from './fonts';

export interface Style {
  size: number;
  bold?: boolean;
  colour?: string;
  align?: 'left' | 'right';
}

interface Box {
  x: number;
  y: number;
  width: number;
}

interface Word {
  runs: (Run & { width: number })[];
  width: number;
}

// Room for the vowel signs that Indian scripts set above and below the line.
const LINE_HEIGHT = 1.45;
const SPACE = 0.26;
const graphemes = new Intl.Segmenter();

function select(document: PDFKit.PDFDocument, { script }: Run, style: Style): void {
  // pdfkit takes a parsed font, though its types do not say so.
  const font = fontFor(script, style.bold ?? false) as unknown as Buffer;
  document.font(font, style.size);
}

function measure(document: PDFKit.PDFDocument, text: string, style: Style): Word {
  const runs = scriptRuns(text).map((run) => {
    select(document, run, style);
    const drawn = isUrdu(run) ? keepNumbers(run.text) : run.text;
    return { ...run, text: drawn, width: document.widthOfString(drawn) };
  });
  return { runs, width: runs.reduce((sum, run) => sum + run.width, 0) };
}

/** A word, or its halves where it is wider than the box. */
function fit(
  document: PDFKit.PDFDocument,
  text: string,
  width: number,
  style: Style
): Word[] {
  const word = measure(document, text, style);
  if (word.width <= width) return [word];
  const starts = [...graphemes.segment(text)].map(({ index }) => index);
  const middle = starts[starts.length >> 1];
  if (!middle) return [word];
  return [text.slice(0, middle), text.slice(middle)].flatMap((half) =>
    fit(document, half, width, style)
  );
}

const isUrdu = ({ script }: Run): boolean => script === 'Arabic';
const hasLetters = ({ text }: Run): boolean => /\p{L}/u.test(text);

/** The font turns a whole run around, but a number reads from the left in Urdu too. */
const keepNumbers = (text: string): string =>
  text.replace(/\p{Nd}+/gu, (digits) => [...digits].reverse().join(''));

/** Urdu words read from the right, and so do the numbers that stand among them. */
function inDrawingOrder(line: Word[]): Word[] {
  const ordered: Word[] = [];
  let stretchStart = 0;
  for (const word of line) {
    const followsUrdu = stretchStart < ordered.length;
    if (word.runs.some(isUrdu) || (followsUrdu && !word.runs.some(hasLetters))) {
      ordered.splice(stretchStart, 0, { ...word, runs: [...word.runs].reverse() });
    } else {
      stretchStart = ordered.push(word);
    }
  }
  return ordered;
}

/**
 * Draws wrapped text in any mix of scripts, and gives the y below it. pdfkit's own wrapping
 * has one font for a line, and no right-to-left.
 */
export function typeset(
  document: PDFKit.PDFDocument,
  text: string,
  box: Box,
  style: Style
): number {
  const space = SPACE * style.size;
  const widthOf = (line: Word[]): number =>
    line.reduce((sum, word) => sum + word.width + space, -space);
  const lines: Word[][] = [];
  for (const typed of text.split(/[\s\p{Cc}]+/u).filter(Boolean)) {
    for (const word of fit(document, typed, box.width, style)) {
      const line = lines.at(-1);
      if (line && widthOf([...line, word]) <= box.width) line.push(word);
      else lines.push([word]);
    }
  }
  document.fillColor(style.colour ?? '#000');
  lines.forEach((line, index) => {
    const baseline = box.y + (index * LINE_HEIGHT + 1.05) * style.size;
    let x = box.x + (style.align === 'right' ? box.width - widthOf(line) : 0);
    for (const word of inDrawingOrder(line)) {
      for (const run of word.runs) {
        select(document, run, style);
        document.text(run.text, x, baseline, {
          lineBreak: false,
          baseline: 'alphabetic',
        });
        x += run.width;
      }
      x += space;
    }
  });
  return box.y + lines.length * LINE_HEIGHT * style.size;
}
