import type { Paper } from '@lorrybook/domain/documents/paper';
import { safeFileName } from '@/lib/file-name';

const FRAME_ID = 'paper';

/** Prints from a hidden frame, which stays until the next paper replaces it. */
export async function printPaper({ title, markup }: Paper): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.title = title;
  frame.srcdoc = markup;
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });

  // "Save as PDF" names the file after the outer page.
  const appTitle = document.title;
  document.title = safeFileName(title);
  frame.contentWindow?.print();
  document.title = appTitle;
}

/** A browser makes a PDF in its print dialog. */
export const sharePaper = printPaper;
