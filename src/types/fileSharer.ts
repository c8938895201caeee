export interface TextFile {
  /** With its extension, from which iOS derives the file's type. */
  fileName: string;
  mimeType: string;
  text: string;
}

export interface HtmlDocument {
  fileName: string;
  html: string;
}

/** Opens the system share sheet for a file. Dismissing the sheet is not an error. */
export interface FileSharer {
  /** Shares `text` as a UTF-8 file. */
  shareText(file: TextFile): Promise<void>;
  /** Shares `html` as an A4 PDF. */
  sharePdf(document: HtmlDocument): Promise<void>;
  /** Removes the files of earlier shares, which stay because the receiving app reads them late. */
  removeSharedFiles(): Promise<void>;
}
