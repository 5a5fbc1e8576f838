import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { downloadFile, listenForDroppedFiles, pickFile } from './browser-files';
import { showCalendarOverlay, showOverlay } from './browser-overlay';
import {
  createConnectivity,
  createFileSelection,
  createIncomingShare,
  createLayout,
  createSecureStorage,
  createStorage,
  createUploadPart,
} from './stand-ins';

const DAYS_PER_WEEK = 7;

const locale = {
  getSystemLanguage: () => (navigator.language.startsWith('he') ? 'he' : 'en'),
  getLanguageTag: () => navigator.language,
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  uses24HourClock: () => !new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions().hour12,
  getFirstWeekday: () => (new Intl.Locale(navigator.language).getWeekInfo?.().firstDay ?? 0) % DAYS_PER_WEEK,
};

/** The device for the browser preview. Playwright simulates system events through `window.tachlesDevice`. */
export function createBrowserDevice() {
  const systemStore = createLocalStore('system:');
  const calls = { calendarEvents: [], sharedTexts: [], sharedFiles: [] };
  const { connectivity, setAirplaneMode } = createNetwork(systemStore);
  const incomingShare = createIncomingShare();
  const layout = createLayout(systemStore, () => window.location.reload());

  document.documentElement.dir = layout.isRtl() ? 'rtl' : 'ltr';
  listenForDroppedFiles(incomingShare.receiveFiles);
  window.tachlesDevice = { calls, setAirplaneMode, shareFiles: incomingShare.receiveFiles };

  return {
    ...createOutputs(calls),
    connectivity,
    createUuid: () => crypto.randomUUID(),
    DateTimePicker: BrowserDateTimePicker,
    files: { pickExport, createUploadPart, deleteTemporaryFiles() {} },
    haptics: { playSelection() {}, playSuccess() {} },
    incomingShare,
    layout,
    locale,
    secureStorage: createSecureStorage(createLocalStore('secure:')),
    splash: { hide() {} },
    storage: createStorage(createLocalStore('storage:')),
  };
}

async function pickExport() {
  const file = await pickFile('.txt,.zip');
  return file && createFileSelection([file]);
}

function createLocalStore(prefix) {
  return {
    get: (key) => localStorage.getItem(prefix + key),
    set: (key, value) => localStorage.setItem(prefix + key, value),
    delete: (key) => localStorage.removeItem(prefix + key),
    keys: () => Object.keys(localStorage).flatMap((key) => (key.startsWith(prefix) ? key.slice(prefix.length) : [])),
  };
}

function createNetwork(systemStore) {
  const isConnected = () => navigator.onLine && systemStore.get('airplaneMode') !== 'true';
  const connectivity = createConnectivity(isConnected());
  const reportState = () => connectivity.setConnected(isConnected());
  window.addEventListener('online', reportState);
  window.addEventListener('offline', reportState);

  function setAirplaneMode(isEnabled) {
    systemStore.set('airplaneMode', String(isEnabled));
    reportState();
  }
  return { connectivity, setAirplaneMode };
}

function createOutputs(calls) {
  return {
    calendar: {
      async openEventForm(event) {
        calls.calendarEvents.push(event);
        showCalendarOverlay(event);
      },
    },
    sharing: {
      async shareText(text) {
        calls.sharedTexts.push(text);
        showOverlay('A phone opens its share sheet with this text', text);
      },
      async shareCalendarFile(file) {
        calls.sharedFiles.push(file);
        downloadFile(file.fileName, new Blob([file.text], { type: 'text/calendar' }));
      },
    },
  };
}
