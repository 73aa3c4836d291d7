import type { Paper } from '@lorrybook/domain/documents/paper';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { promptly } from './promptly';
import { shareFile } from './share-file';

const points = (mm: number): number => Math.round((mm * 72) / 25.4);

async function pdfOf({ markup, page }: Paper): Promise<File> {
  const margin = points(page.marginMm);
  const { uri } = await promptly(
    printToFileAsync({
      html: markup,
      width: points(page.widthMm),
      height: points(page.heightMm),
      // iOS takes its margins from here, and Android from the paper's own @page rule.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android would print at the system's font scale, and labels would lose text.
      textZoom: 100,
    })
  );
  return new File(uri);
}

export async function printPaper(paper: Paper): Promise<void> {
  const { uri } = await pdfOf(paper);
  await printAsync({ uri }).catch((error: { code?: string }) => {
    // iOS reports a closed print dialog as a failure.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

/** Makes a PDF on the device and offers it in the share sheet. */
export async function sharePaper(paper: Paper): Promise<void> {
  const pdf = await pdfOf(paper);
  const content = await pdf.bytes();
  pdf.delete();
  await shareFile({ name: `${paper.title}.pdf`, mimeType: 'application/pdf', content });
}
