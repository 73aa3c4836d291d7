import { PALETTES, wash } from './palette';

const channels = (hex) =>
  hex.match(/\w\w/g).map((pair) => Number.parseInt(pair, 16) / 255);

function luminance(rgb) {
  const [r, g, b] = rgb.map((c) =>
    c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4
  );
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(one, other) {
  const [dim, bright] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (bright + 0.05) / (dim + 0.05);
}

function over(colour, ground) {
  const [r, g, b, alpha] = channels(colour);
  return [r, g, b].map((c, index) => c * alpha + channels(ground)[index] * (1 - alpha));
}

test.each(Object.entries(PALETTES))(
  'all text keeps a contrast of 4.5 in %s',
  (_, palette) => {
    const inks = ['ink', 'inkSoft', 'marigold', 'good', 'waiting', 'fault', 'moving'];
    const pairs = inks.flatMap((ink) => [
      ...['ground', 'sheet', 'card', 'raised'].map((ground) => [
        ink,
        ground,
        channels(palette[ground]),
      ]),
      ...['ground', 'card'].map((ground) => [
        ink,
        `wash on ${ground}`,
        over(wash(palette[ink]), palette[ground]),
      ]),
    ]);
    pairs.push(['onMarigold', 'marigold', channels(palette.marigold)]);
    expect(
      pairs.filter(([ink, , ground]) => contrast(channels(palette[ink]), ground) < 4.5)
    ).toEqual([]);
  }
);
