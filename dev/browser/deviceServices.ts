import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceServices } from '@/lib/device/deviceServices';
import { expoLogoPicker } from '@/lib/device/expo/logoPicker';

import { browserCsvFiles } from './csvFiles';
import { browserIsForeground, browserIsOnline } from './deviceSignals';
import { browserUploadFile } from './fileUploader';
import { browserInAppBrowser } from './inAppBrowser';
import { browserPdfFiles } from './pdfFiles';
import { browserPlaybackDevice } from './playbackDevice';
import { browserRecordingDevice } from './recordingDevice';
import { browserSecureStorage, browserTextFiles } from './storage';

export const browserDeviceServices: DeviceServices = {
  textFiles: browserTextFiles,
  keyValueStorage: AsyncStorage,
  secureStorage: browserSecureStorage,
  isOnline: browserIsOnline,
  isForeground: browserIsForeground,
  uploadFile: browserUploadFile,
  recording: browserRecordingDevice,
  playback: browserPlaybackDevice,
  // Expo's picker and image manipulator also work in a browser.
  logoPicker: expoLogoPicker,
  csvFiles: browserCsvFiles,
  pdfFiles: browserPdfFiles,
  inAppBrowser: browserInAppBrowser,
};
