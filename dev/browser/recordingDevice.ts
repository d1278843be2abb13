import { STATUS_INTERVAL_MS } from '@/constants/recording';
import { createId } from '@/lib/createId';
import type { Capture, RecordingDevice } from '@/lib/device/recordingDevice';

import { browserAudioFiles, writeAudio } from './audioFiles';

const FLUSH_INTERVAL_MS = 1000;
/** Dispatching this event on the window stands for an incoming call. */
const CALL_EVENT = 'phonecall';
/** Setting this key in `sessionStorage` stands for turning the app's notifications off. */
const NOTIFICATIONS_DENIED_KEY = 'notificationsDenied';

function openMicrophone(): Promise<MediaStream> {
  // Voice processing is made for calls, and distorts speech for the recognizer.
  const audio = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };
  return navigator.mediaDevices.getUserMedia({ audio });
}

function closeMicrophone(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

function readLevelDb(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const power = samples.reduce((total, sample) => total + sample ** 2, 0) / samples.length;
  return Math.max(-160, 10 * Math.log10(power));
}

async function prepareCapture(): Promise<Capture> {
  const path = `${browserAudioFiles.captureDirectory}/recording-${createId()}.webm`;
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  const stream = await openMicrophone();
  context.createMediaStreamSource(stream).connect(analyser);

  const recorder = new MediaRecorder(stream);
  const parts: Blob[] = [];
  let lastWrite = Promise.resolve();
  recorder.ondataavailable = ({ data }) => {
    parts.push(data);
    lastWrite = lastWrite.then(() => writeAudio(path, new Blob(parts)));
  };
  // Chromium's fake microphone plays its file from the moment that it opens.
  recorder.start(FLUSH_INTERVAL_MS);
  const startMs = performance.now();
  const recorderStop = new Promise((resolve) => (recorder.onstop = resolve));
  const abortController = new AbortController();
  let timer: ReturnType<typeof setInterval> | undefined;

  return {
    path,
    start(_maxDurationMs, { onStatus, onEnd }) {
      timer = setInterval(
        () => onStatus({ durationMs: performance.now() - startMs, levelDb: readLevelDb(analyser) }),
        STATUS_INTERVAL_MS,
      );
      const { signal } = abortController;
      addEventListener(CALL_EVENT, () => onEnd('interrupted'), { once: true, signal });
    },
    async stop() {
      clearInterval(timer);
      abortController.abort();
      recorder.stop();
      await recorderStop;
      closeMicrophone(stream);
      await Promise.all([lastWrite, context.close()]);
    },
  };
}

async function requestMicrophone(): Promise<boolean> {
  const { state } = await navigator.permissions.query({ name: 'microphone' });
  if (state !== 'prompt') return state === 'granted';
  try {
    closeMicrophone(await openMicrophone());
    return true;
  } catch {
    return false;
  }
}

export const browserRecordingDevice: RecordingDevice = {
  files: browserAudioFiles,
  requiresNotifications: navigator.userAgent.includes('Android'),
  prepareCapture,
  requestPermissions: async () => ({
    microphone: await requestMicrophone(),
    notifications: !sessionStorage.getItem(NOTIFICATIONS_DENIED_KEY),
  }),
  openSettings: () => alert('On a phone, this opens the app’s settings.'),
  showNotification: ({ title, body }) => console.info(`Notification: ${title}. ${body}`),
  dismissNotification: () => undefined,
  scheduleNotification: () => undefined,
  cancelScheduledNotification: () => undefined,
};
