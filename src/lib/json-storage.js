/** Returns the JSON value stored under `key`, or null when it is missing or unreadable, so that the app still starts. */
export async function readJson(storage, key) {
  try {
    return JSON.parse(await storage.getItem(key));
  } catch {
    return null;
  }
}

export function writeJson(storage, key, value) {
  return storage.setItem(key, JSON.stringify(value));
}
