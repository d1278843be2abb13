export interface RemotePdf {
  /** Absolute, and readable without an Authorization header. */
  url: string;
  fileName: string;
}

/** Each call opens a system dialog. Closing that dialog is not an error. */
export interface PdfFiles {
  share(pdf: RemotePdf): Promise<void>;
  print(pdf: RemotePdf): Promise<void>;
}
