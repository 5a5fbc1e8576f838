import { randomUUID } from 'node:crypto';
import { View } from 'react-native';
import {
  createConnectivity,
  createFileSelection,
  createIncomingShare,
  createLayout,
  createSecureStorage,
  createStorage,
  createUploadPart,
} from './stand-ins';

const DEFAULT_LOCALE = {
  getSystemLanguage: () => 'en',
  getLanguageTag: () => 'en-GB',
  getTimeZone: () => 'Asia/Jerusalem',
  uses24HourClock: () => true,
  getFirstWeekday: () => 0,
};

/**
 * The device for Jest. `overrides` replaces single functions: `{ locale: { getSystemLanguage: () => 'he' } }`.
 * A test simulates system events with `connectivity.setConnected`, `incomingShare.receiveFiles` and
 * `files.setPickedFile`, and reads what the app did from `calls`.
 */
export function createMemoryDevice(overrides = {}) {
  const calls = {
    calendarEvents: [],
    sharedTexts: [],
    sharedFiles: [],
    releasedFileNames: [],
    haptics: [],
    reloadCount: 0,
    splashHideCount: 0,
    temporaryFileDeletionCount: 0,
  };
  const recordRelease = (fileNames) => calls.releasedFileNames.push(...fileNames);
  const device = {
    calls,
    calendar: { openEventForm: async (event) => calls.calendarEvents.push(event) },
    connectivity: createConnectivity(true),
    createUuid: randomUUID,
    DateTimePicker: MemoryDateTimePicker,
    files: createFiles(calls, recordRelease),
    haptics: { playSelection: () => calls.haptics.push('selection'), playSuccess: () => calls.haptics.push('success') },
    incomingShare: createIncomingShare(recordRelease),
    layout: createLayout(new Map(), () => (calls.reloadCount += 1)),
    locale: DEFAULT_LOCALE,
    secureStorage: createSecureStorage(new Map()),
    sharing: {
      shareText: async (text) => calls.sharedTexts.push(text),
      shareCalendarFile: async (file) => calls.sharedFiles.push(file),
    },
    splash: { hide: () => (calls.splashHideCount += 1) },
    storage: createStorage(new Map()),
  };
  for (const [name, override] of Object.entries(overrides)) {
    device[name] = typeof override === 'function' ? override : { ...device[name], ...override };
  }
  return device;
}

function createFiles(calls, onRelease) {
  let pickedFile = null;
  return {
    /** Sets the `{ name, content }` that the picker returns; null cancels it. */
    setPickedFile(file) {
      pickedFile = file;
    },
    pickExport: async () => pickedFile && createFileSelection([pickedFile], onRelease),
    createUploadPart,
    deleteTemporaryFiles() {
      calls.temporaryFileDeletionCount += 1;
    },
  };
}

/** A test picks with `fireEvent(screen.getByTestId('date-picker'), 'change', date)`. */
function MemoryDateTimePicker({ mode, ...props }) {
  return <View testID={`${mode}-picker`} {...props} />;
}
