import axe from 'axe-core';
import type { Page } from 'playwright-core';

/** Runs in the page. Names what is too small to tap, what sticks out, and what breaks mid-word. */
function measure(): string[] {
  const TOUCH = 44;
  const front = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const isShown = (node: Element): boolean =>
    node.checkVisibility({ visibilityProperty: true }) &&
    !node.closest('[aria-hidden=true]');
  const nameOf = (node: Element): string =>
    `"${(node.ariaLabel ?? node.textContent ?? '').slice(0, 50)}"`;
  const faults: string[] = [];

  const roles = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link', 'option'];
  const controls = `a[href], button, input, textarea, select, summary, ${roles.map((role) => `[role=${role}]`)}`;
  for (const node of [...front.querySelectorAll(controls)].filter(isShown)) {
    // A chart's bars are as wide as the data allows. Its arrows are the targets.
    if (node.closest('[role=group][aria-label$=" by day"]')) continue;
    const { width, height } = node.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < TOUCH)
      faults.push(`${nameOf(node)} is ${Math.round(width)}×${Math.round(height)}`);
  }

  // Text may be cut by an ellipsis or a row that scrolls, but by nothing else.
  const edgesOf = (text: Node): DOMRect | null => {
    for (let box = text.parentElement; box; box = box.parentElement) {
      const { textOverflow, overflowX, overflowY, webkitLineClamp, backgroundColor } =
        getComputedStyle(box);
      if (textOverflow === 'ellipsis' || webkitLineClamp !== 'none') return null;
      if (overflowX === 'auto' && overflowY === 'hidden') return null;
      if (overflowX !== 'visible' || backgroundColor !== 'rgba(0, 0, 0, 0)')
        return box.getBoundingClientRect();
    }
    return document.body.getBoundingClientRect();
  };
  const texts = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    const holder = text.parentElement;
    if (!holder || !text.textContent?.trim() || !isShown(holder)) continue;
    range.selectNodeContents(text);
    const { left, right, width } = range.getBoundingClientRect();
    // Only a word longer than any town's name or amount may be too long for a line.
    for (const { 0: word, index } of text.textContent.matchAll(
      /(?<![\w@.₹])[\w₹][\w,.’]{1,19}(?![\w@.,])/g
    )) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1)
        faults.push(`"${word}" is split`);
    }
    const edges = width > 0 && edgesOf(text);
    if (!edges) continue;
    if (
      left < Math.max(edges.left, 0) - 1 ||
      right > Math.min(edges.right, innerWidth) + 1
    )
      faults.push(`${nameOf(holder)} overflows`);
  }
  if (document.documentElement.scrollWidth > innerWidth)
    faults.push('The page scrolls sideways');
  return faults;
}

export function layoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(measure);
}

/** What axe rates serious or critical. */
export async function accessFaults(page: Page): Promise<string[]> {
  if (!(await page.evaluate('"axe" in window'))) await page.evaluate(axe.source);
  // react-native-web takes the role from a sheet that is under another, and out of reach.
  const context = '{ exclude: "[aria-modal]:not([role])" }';
  const violations: axe.Result[] = await page.evaluate(
    `axe.run(${context}, { resultTypes: ["violations"], preload: false }).then((run) => run.violations)`
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html }) =>
          `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`
      )
    );
}

/** Enlarges the app's text and nothing else, as a phone's font size setting does. */
export async function scaleText(page: Page, scale: number): Promise<void> {
  await page.evaluate((zoom) => {
    const text = ':is(span:not(:has(div)), [role=heading], [dir=auto], input, textarea)';
    const sheet = new CSSStyleSheet();
    // The second rule is the `maxFontSizeMultiplier` of a screen's title.
    sheet.replaceSync(`${text}:not(${text} *) { zoom: ${zoom} }
      #root [aria-level="1"] { zoom: ${Math.min(zoom, 1.1)} }`);
    document.adoptedStyleSheets = [sheet];
  }, scale);
}
