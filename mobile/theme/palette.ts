const dark = {
  ground: '#000000',
  card: '#161618',
  raised: '#26262A',
  line: '#323237',
  ink: '#F6F3EF',
  inkSoft: '#A6A3A0',
  marigold: '#FF8F3F',
  onMarigold: '#1C0D00',
  good: '#52CF8F',
  waiting: '#F2CB3D',
  fault: '#FF7A73',
  moving: '#74B4FF',
  /** A sheet's ground, on which cards still stand out. */
  sheet: '#0C0C0D',
};

export type Palette = typeof dark;

const light: Palette = {
  ground: '#F4F3F1',
  card: '#FFFFFF',
  raised: '#EAE8E4',
  line: '#D9D6D0',
  ink: '#191715',
  inkSoft: '#5E5A55',
  marigold: '#AD4306',
  onMarigold: '#FFFFFF',
  good: '#126B3C',
  waiting: '#775A00',
  fault: '#B3261E',
  moving: '#1557B0',
  sheet: '#F4F3F1',
};

export const PALETTES = { dark, light };
export type Scheme = keyof typeof PALETTES;

/** The colours that carry a meaning. `inkSoft` is the neutral one. */
export type Tone = 'inkSoft' | 'marigold' | 'good' | 'waiting' | 'fault' | 'moving';

/** A colour thinned, to sit behind text of the same colour. */
export function wash(colour: string): string {
  return `${colour}1A`;
}
