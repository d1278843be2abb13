import type { AppServices } from '@/lib/appServices';
import type { DeviceServices } from '@/lib/device/deviceServices';

import { MemoryApi } from '../memoryApi/memoryApi';
import { FakeCsvFiles } from './fakeCsvFiles';
import { createFakeInAppBrowser } from './fakeInAppBrowser';
import { createFakeLogoPicker } from './fakeLogoPicker';
import { FakeNetwork } from './fakeNetwork';
import { FakePdfFiles } from './fakePdfFiles';
import { FakePlaybackDevice } from './fakePlaybackDevice';
import { FakeRecordingDevice } from './fakeRecordingDevice';
import { FakeSignal } from './fakeSignal';
import { createFakeKeyValueStorage, createFakeSecureStorage, FakeTextFiles } from './fakeStorage';

/** A phone for Jest. Its storage outlives the app, so launching twice is a restart. */
export class FakePhone implements AppServices {
  readonly apiUrl = 'https://api.test';
  readonly network;
  readonly httpAdapter;
  readonly device;

  constructor(readonly api = new MemoryApi()) {
    const isOnline = new FakeSignal();
    const textFiles = new FakeTextFiles();
    this.network = new FakeNetwork(api, isOnline);
    this.httpAdapter = this.network.httpAdapter;
    this.device = {
      textFiles,
      keyValueStorage: createFakeKeyValueStorage(),
      secureStorage: createFakeSecureStorage(),
      isOnline,
      isForeground: new FakeSignal(),
      uploadFile: this.network.uploadFile,
      recording: new FakeRecordingDevice(textFiles),
      playback: new FakePlaybackDevice(),
      logoPicker: createFakeLogoPicker(),
      csvFiles: new FakeCsvFiles(),
      pdfFiles: new FakePdfFiles(),
      inAppBrowser: createFakeInAppBrowser(),
    } satisfies DeviceServices;
  }
}
