import { buildExportFile, buildExportText } from '../e2e/support/exports';

/** Returns an Android export of one repeated message, as the `{ name, content }` that the device stand-in takes. */
export function buildRepeatedExport({ title = 'Class 3B', messageCount = 3, ageDays = 1 } = {}) {
  const content = buildExportText([['Dana', 'Who can bring cups?']], -ageDays).repeat(messageCount);
  return title ? buildExportFile(title, content) : { name: 'chat.txt', content };
}
