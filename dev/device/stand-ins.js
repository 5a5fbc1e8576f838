// The parts that the in-memory device and the browser device share. Each keeps its state in a `store`: a Map of
// strings, or an object with the same get, set, delete and keys methods.

/** expo-secure-store rejects any other key. */
const SECURE_STORE_KEY = /^[\w.-]+$/;

export function createStorage(store) {
  const getValue = (key) => store.get(key) ?? null;
  return {
    getItem: async (key) => getValue(key),
    async setItem(key, value) {
      if (typeof value !== 'string') throw new TypeError(`value of key "${key}" is a ${typeof value}, not a string`);
      store.set(key, value);
    },
    async removeItem(key) {
      store.delete(key);
    },
    getAllKeys: async () => [...store.keys()],
    multiGet: async (keys) => keys.map((key) => [key, getValue(key)]),
    multiRemove: async (keys) => keys.forEach((key) => store.delete(key)),
  };
}

export function createSecureStorage(store) {
  const { getItem, setItem, removeItem } = createStorage(store);
  return {
    getItem,
    removeItem,
    async setItem(key, value) {
      if (!SECURE_STORE_KEY.test(key)) throw new Error(`key "${key}" does not match ${SECURE_STORE_KEY}`);
      await setItem(key, value);
    },
  };
}

/** As on a phone, `isRtl` reports an applied direction only after `reload`. */
export function createLayout(store, onReload) {
  const isRtlStored = () => store.get('direction') === 'rtl';
  let isRtl = isRtlStored();
  return {
    isRtl: () => isRtl,
    applyDirection(nextIsRtl) {
      store.set('direction', nextIsRtl ? 'rtl' : 'ltr');
    },
    async reload() {
      isRtl = isRtlStored();
      onReload();
    },
  };
}

/** `setConnected` simulates a network change. */
export function createConnectivity(isInitiallyConnected) {
  const state = createObservable(isInitiallyConnected);
  return {
    setConnected: state.setValue,
    subscribe(listener) {
      listener(state.getValue());
      return state.subscribe(listener);
    },
  };
}

/** `receiveFiles([{ name, content }])` simulates a share from another app. */
export function createIncomingShare(onRelease) {
  const pendingFiles = createObservable(null);
  return {
    receiveFiles: pendingFiles.setValue,
    isPending: () => pendingFiles.getValue() !== null,
    subscribe: pendingFiles.subscribe,
    async takeSelection() {
      const files = pendingFiles.getValue() ?? [];
      pendingFiles.setValue(null);
      return createFileSelection(files, onRelease);
    },
  };
}

/** @param {{ name: string, content: string | Uint8Array }[]} files */
export function createFileSelection(files, onRelease = () => {}) {
  return {
    files: files.map(({ name, content }) => {
      const bytes = new Uint8Array(typeof content === 'string' ? new TextEncoder().encode(content) : content);
      return { name, size: bytes.length, readBytes: async () => bytes };
    }),
    release: () => onRelease(files.map((file) => file.name)),
  };
}

export async function createUploadPart(jsonText) {
  return { part: new Blob([jsonText], { type: 'application/json' }), remove() {} };
}

function createObservable(initialValue) {
  const listeners = new Set();
  let value = initialValue;
  return {
    getValue: () => value,
    setValue(nextValue) {
      value = nextValue;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
