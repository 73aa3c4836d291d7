/** Holds POD photos, signatures and PDFs. A path is made by the server, never by a user. */
export interface FileStore {
  /** Resolves once the bytes would survive a power cut. */
  put(path: string, bytes: Uint8Array): Promise<void>;
  get(path: string): Promise<Buffer>;
}
