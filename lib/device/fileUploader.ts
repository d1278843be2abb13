export interface LocalFile {
  uri: string;
  mimeType: string;
}

export interface FileUploadRequest {
  url: string;
  headers: Record<string, string>;
  /** Sent as the multipart field `file`. */
  file: LocalFile;
  fields?: Record<string, string>;
  /** Receives the share of the file that has been sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
  /** On iOS such an upload outlives locking the phone, and waits for a lost connection to return. */
  continuesInBackground?: boolean;
}

/** Streams a file as a multipart POST. Resolves for every HTTP status; rejects without a reply. */
export type FileUploader = (
  request: FileUploadRequest,
) => Promise<{ status: number; body: string }>;
