/** An invoice number such as `INV/26-27/00001` holds characters that no file name may. */
export function safeFileName(name: string): string {
  return name.replace(/[\\/:*?"<>|#%]+/g, '-');
}
