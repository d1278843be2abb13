import type { CsvFiles } from './csvFiles';
import type { DeviceSignal } from './deviceSignal';
import type { FileUploader } from './fileUploader';
import type { InAppBrowser } from './inAppBrowser';
import type { LogoPicker } from './logoPicker';
import type { PdfFiles } from './pdfFiles';
import type { PlaybackDevice } from './playbackDevice';
import type { RecordingDevice } from './recordingDevice';
import type { KeyValueStorage, SecureStorage, TextFiles } from './storage';

/** Everything that needs a phone. The entry point passes the implementations to `App`. */
export interface DeviceServices {
  textFiles: TextFiles;
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  isOnline: DeviceSignal;
  isForeground: DeviceSignal;
  uploadFile: FileUploader;
  recording: RecordingDevice;
  playback: PlaybackDevice;
  logoPicker: LogoPicker;
  csvFiles: CsvFiles;
  pdfFiles: PdfFiles;
  inAppBrowser: InAppBrowser;
}
