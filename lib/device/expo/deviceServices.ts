import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceServices } from '../deviceServices';
import { expoCsvFiles } from './csvFiles';
import { expoIsForeground, expoIsOnline } from './deviceSignals';
import { expoUploadFile } from './fileUploader';
import { expoInAppBrowser } from './inAppBrowser';
import { expoLogoPicker } from './logoPicker';
import { expoPdfFiles } from './pdfFiles';
import { expoPlaybackDevice } from './playbackDevice';
import { expoRecordingDevice } from './recordingDevice';
import { expoSecureStorage } from './secureStorage';
import { expoTextFiles } from './textFiles';

export const expoDeviceServices: DeviceServices = {
  textFiles: expoTextFiles,
  keyValueStorage: AsyncStorage,
  secureStorage: expoSecureStorage,
  isOnline: expoIsOnline,
  isForeground: expoIsForeground,
  uploadFile: expoUploadFile,
  recording: expoRecordingDevice,
  playback: expoPlaybackDevice,
  logoPicker: expoLogoPicker,
  csvFiles: expoCsvFiles,
  pdfFiles: expoPdfFiles,
  inAppBrowser: expoInAppBrowser,
};
