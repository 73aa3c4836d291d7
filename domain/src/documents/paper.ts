import { Html, html } from './html';

const PAPER_STYLE = `
*{box-sizing:border-box}
body{margin:0;color:#000;background:#fff;font:10pt/1.35 "Noto Sans",Roboto,system-ui,sans-serif;overflow-wrap:anywhere}
h1,h2,p{margin:0}
h1{font-size:15pt}
h2,.caption{font-size:7.5pt;font-weight:600;letter-spacing:.04em;text-transform:uppercase;color:#444}
table{width:100%;border-collapse:collapse}
th,td{border:.5pt solid #000;padding:3pt 5pt;text-align:left;vertical-align:top}
th{font-size:8pt}
tr{break-inside:avoid}
svg{display:block}
.figure{text-align:right;white-space:nowrap;font-variant-numeric:tabular-nums}
.whole{white-space:nowrap}
.lines{white-space:pre-line}
.spread{display:flex;justify-content:space-between;gap:12pt}`;

export interface Paper {
  /** Also the name of the saved file. */
  title: string;
  page: PageSize;
  markup: string;
}

export interface PageSize {
  widthMm: number;
  heightMm: number;
  marginMm: number;
}

const A4: PageSize = { widthMm: 210, heightMm: 297, marginMm: 10 };

/** A printable document. `style` is our own CSS, never a user's text. */
export function paper(title: string, style: string, body: Html, page = A4): Paper {
  const pageRule = `@page{size:${page.widthMm}mm ${page.heightMm}mm;margin:${page.marginMm}mm}`;
  const { markup } =
    html`<!doctype html><html lang="en"><head><meta charset="utf-8"><title>${title}</title><style>${new Html(pageRule + PAPER_STYLE + style)}</style></head><body>${body}</body></html>`;
  return { title, page, markup };
}
