/** A file in the cache directory, the only one that the share sheet can read. */
export interface CachedFile {
  url: string;
  mimeType: string;
}

export interface PdfRenderer {
  /** `fileName` must be a safe name that ends in `.pdf`. */
  renderPdf(html: string, fileName: string): Promise<CachedFile>;
}

export interface FileCache {
  /** `fileName` must be a safe name with its extension. */
  writeTextFile(
    fileName: string,
    text: string,
    mimeType: string,
  ): Promise<CachedFile>;
}

export type ShareOutcome = 'shared' | 'dismissed';

export interface ShareSheet {
  shareFile(file: CachedFile): Promise<ShareOutcome>;
  shareText(title: string, text: string): Promise<ShareOutcome>;
}

export interface PickedDocument {
  name: string;
  byteCount: number;
  readText(): Promise<string>;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
