/** Opens the browser's file chooser. Resolves with `{ name, content }`, or null if the user cancels. */
export function pickFile(accept) {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, hidden: true });
  document.body.append(input);
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(readFile(input.files[0])));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}

/** Calls `listener([{ name, content }])` when files are dropped on the page. */
export function listenForDroppedFiles(listener) {
  window.addEventListener('dragover', (event) => event.preventDefault());
  window.addEventListener('drop', async (event) => {
    event.preventDefault();
    listener(await Promise.all(Array.from(event.dataTransfer.files, readFile)));
  });
}

export function downloadFile(fileName, blob) {
  const url = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
  URL.revokeObjectURL(url);
}

async function readFile(file) {
  return { name: file.name, content: new Uint8Array(await file.arrayBuffer()) };
}
