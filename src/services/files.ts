export type FileType = 'zip' | 'csv' | 'pdf' | 'json';

export const MIME_TYPES: Record<FileType, string> = {
  zip: 'application/zip',
  csv: 'text/csv',
  pdf: 'application/pdf',
  json: 'application/json',
};

/** A complete temporary file. It lasts until the next file of the same type is created. */
export interface ShareableFile {
  /** Opens the share sheet. Also resolves when the user dismisses it without saving. */
  share(): Promise<void>;
}

export interface OutputFile {
  /** Appends `bytes`. Throws when the write fails, as on a full disk. */
  write(bytes: Uint8Array): void;
  finish(): ShareableFile;
  /** Deletes the partial file. */
  discard(): void;
}

export interface InputFile {
  size: number;
  /** Resolves to fewer than `length` bytes where the range passes the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Releases the temporary copy. The user's own file is never changed. */
  close(): void;
}

export interface PickedFile {
  /** Undefined where the document provider reports no size. */
  size: number | undefined;
  /** May copy the whole file first, so check `size` before calling it. */
  open(): Promise<InputFile>;
}

export interface PrintJob {
  html: string;
  pageWidthPt: number;
  pageHeightPt: number;
}

/** Every `baseName` is a file name without its extension and without path separators. */
export interface Files {
  createOutputFile(baseName: string, type: FileType): OutputFile;
  printToPdf(baseName: string, job: PrintJob): Promise<ShareableFile>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
