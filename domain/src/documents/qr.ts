import { encode } from 'uqr';
import { type Html, html } from './html';

/** A QR code as inline SVG, which fills the width of its box. */
export function qrSvg(text: string): Html {
  const { data, size } = encode(text, { ecc: 'M', border: 3 });
  const path = data
    .flatMap((row, y) =>
      // One stroke for each run of dark modules, since a roll of labels has 200 codes.
      [...row.map(Number).join('').matchAll(/1+/g)].map(
        (run) => `M${run.index} ${y}.5h${run[0].length}`
      )
    )
    .join('');
  return html`<svg role="img" aria-label="QR code" viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges"><rect width="${size}" height="${size}" fill="#fff"/><path stroke="#000" d="${path}"/></svg>`;
}
