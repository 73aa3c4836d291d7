import { createHash } from 'node:crypto';
import { Html, html } from '@lorrybook/domain/documents/html';
import type { FastifyReply } from 'fastify';

const BASE_STYLE = `
:root{color-scheme:dark light;--ground:#000;--card:#161618;--raised:#26262A;--line:#323237;--ink:#F6F3EF;--soft:#A6A3A0;--marigold:#FF8F3F;--on-marigold:#1C0D00;--good:#52CF8F;--waiting:#F2CB3D;--fault:#FF7A73;--moving:#74B4FF}
@media(prefers-color-scheme:light){:root{--ground:#F4F3F1;--card:#FFF;--raised:#EAE8E4;--line:#D9D6D0;--ink:#191715;--soft:#5E5A55;--marigold:#AD4306;--on-marigold:#FFF;--good:#126B3C;--waiting:#775A00;--fault:#B3261E;--moving:#1557B0}}
*{box-sizing:border-box;margin:0}
body{background:var(--ground);color:var(--ink);font:16px/1.4 Inter,system-ui,sans-serif;overflow-wrap:anywhere}
main{display:grid;grid-template-columns:minmax(0,1fr);gap:16px;max-width:480px;margin:auto;padding:24px 16px 40px}
h1{font-size:22px;line-height:1.25}
h2{font-size:18px}
a{color:var(--marigold)}
.card{background:var(--card);border-radius:14px;padding:16px}
.soft{color:var(--soft);font-size:14px}
.button{display:block;padding:14px;border-radius:14px;background:var(--marigold);color:var(--on-marigold);font-weight:700;text-align:center;text-decoration:none}
.button:active{opacity:.8}`;

/** A page for someone with no account and a slow phone. `style` and `script` are our own. */
export function publicPage(
  title: string,
  style: string,
  body: Html,
  script = ''
): string {
  const behaviour = script && html`<script>${new Html(script)}</script>`;
  return html`<!doctype html><html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><title>${title}</title><style>${new Html(BASE_STYLE + style)}</style></head><body><main>${body}</main>${behaviour}</body></html>`
    .markup;
}

const hashOf = (source: string): string =>
  `'sha256-${createHash('sha256').update(source).digest('base64')}'`;

/** Sends a page that may use its own one style sheet and script, and nothing from elsewhere. */
export function sendPublicPage(reply: FastifyReply, markup: string): FastifyReply {
  const inside = (tag: string): string =>
    markup.split(`<${tag}>`)[1]?.split(`</${tag}>`)[0] ?? '';
  const [style, script] = [inside('style'), inside('script')];
  const policy = [
    "default-src 'none'",
    `style-src ${hashOf(style)}`,
    ...(script ? [`script-src ${hashOf(script)}`, "connect-src 'self'"] : []),
    "img-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ];
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', policy.join('; '))
    .header('x-robots-tag', 'noindex')
    .send(markup);
}
