import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import PDFDocument from 'pdfkit';
import { expect, test, vi } from 'vitest';
import { fontFor, scriptRuns } from './fonts';
import { typeset } from './typeset';

const NAMES = {
  Devanagari: 'श्रीगणेश',
  Bengali: 'লক্ষ্মীনারায়ণ।',
  Gurmukhi: 'ਗੁਰਪ੍ਰੀਤ',
  Gujarati: 'શ્રીકૃષ્ણ',
  Oriya: 'ଜଗନ୍ନାଥ',
  Tamil: 'முருகன்',
  Telugu: 'వెంకటేశ్వర',
  Kannada: 'ಲಕ್ಷ್ಮಿ',
  Malayalam: 'കൃഷ്ണന്‍',
  Arabic: 'ٹریڈرز',
  Ol_Chiki: 'ᱥᱟᱱᱛᱟᱲᱤ',
  Meetei_Mayek: 'ꯃꯤꯇꯩ',
  Latin: '₹1,050.00“Nāgpur”',
};

/** What is drawn, and where. */
function draw(text: string, width: number) {
  const document = new PDFDocument();
  const drawn = vi.spyOn(document, 'text');
  typeset(document, text, { x: 0, y: 0, width }, { size: 10 });
  return drawn.mock.calls.map(([piece, x, y]) => ({ piece, x: Number(x), y: Number(y) }));
}

test.each(Object.entries(NAMES))(
  '%s is one run, in a font that has every glyph',
  (script, text) => {
    const [run, ...rest] = scriptRuns(text);
    expect([run?.script, rest]).toEqual([script, []]);
    for (const bold of [false, true]) {
      const { glyphs } = fontFor(run?.script ?? 'Latin', bold).layout(text);
      expect(glyphs.map(({ id }) => id)).not.toContain(0);
    }
  }
);

test('Urdu words run from the right, between words that do not', () => {
  const pieces = draw('To محمد 12 خان at Pune', 500).map(({ piece }) => piece);
  expect(pieces).toEqual(['To', 'خان', '12', 'محمد', 'at', 'Pune']);
});

test('a number in Urdu digits reads from the left', () => {
  const { glyphs } = fontFor('Arabic', false).layout(draw('۱۲۳', 500)[0]?.piece ?? '');
  expect(glyphs.flatMap(({ codePoints }) => codePoints)).toEqual([0x6f1, 0x6f2, 0x6f3]);
});

test('a word wider than its box is wrapped, and none of it is lost', () => {
  const word = 'W'.repeat(80);
  const pieces = draw(word, 100);
  expect(pieces.map(({ piece }) => piece).join('')).toBe(word);
  expect(new Set(pieces.map(({ y }) => y)).size).toBeGreaterThan(7);
});

// A proof that the PDF cannot take would be retried by its phone for ever.
test('no jumble of letters and marks stops a PDF from being made', async () => {
  const BLOCKS = [
    0x20, 0x300, 0x600, 0x680, 0x900, 0x980, 0xa00, 0xa80, 0xb00, 0xb80, 0xc00, 0xc80,
    0xd00, 0x1c50, 0x2000, 0xabc0, 0x1f600,
  ];
  const jumble = fc
    .constantFrom(...BLOCKS)
    .chain((first) =>
      fc.array(
        fc.oneof(
          { weight: 12, arbitrary: fc.integer({ min: first, max: first + 127 }) },
          fc.constantFrom(0x200c, 0x200d)
        ),
        { maxLength: 12 }
      )
    );
  const texts = fc
    .sample(jumble, { seed: 7, numRuns: 3000 })
    .map((points) => String.fromCodePoint(...points));
  const document = new PDFDocument();
  for (const bold of [false, true]) {
    typeset(
      document,
      [...texts, 'constructor', '__proto__'].join(' '),
      { x: 0, y: 0, width: 200 },
      { size: 9, bold }
    );
  }
  document.end();
  expect((await buffer(document)).toString('latin1')).toMatch(/%%EOF\s*$/);
});
