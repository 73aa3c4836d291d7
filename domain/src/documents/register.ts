import { ACCOUNT_STYLE, PAGE_NUMBERS } from './account-parts';
import { type Html, html } from './html';

/** A paper with one line to an LR. Only a cell of class `cut` may lose the end of its text. */
export const REGISTER_STYLE = `${ACCOUNT_STYLE}${PAGE_NUMBERS}
.register{font-size:7.5pt;line-height:1.25;margin-bottom:8pt}
.register th,.register td{padding:1pt 3pt;white-space:nowrap}
.register th{font-size:7.5pt}
.register .cut{max-width:0;overflow:hidden;text-overflow:ellipsis}
.register .door{white-space:normal;color:#444}
.register .group{break-after:avoid;font-weight:700}
.register .sum{break-before:avoid;font-weight:700}
.sign{padding-top:26pt}`;

export function signatures(...roles: string[]): Html {
  return html`<section class="panel">${roles.map(
    (role) => html`<div><h2 class="sign">${role}</h2></div>`
  )}</section>`;
}
