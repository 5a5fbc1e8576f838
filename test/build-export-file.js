import { lightFormat } from 'date-fns/lightFormat';
import { subDays } from 'date-fns/subDays';

/** Returns an Android export as the `{ name, content }` that the device stand-in picks or receives. */
export function buildExportFile({ title = 'Class 3B', messageCount = 3, ageDays = 1 } = {}) {
  const line = `${lightFormat(subDays(new Date(), ageDays), 'dd/MM/yyyy')}, 08:12 - Dana: Who can bring cups?\n`;
  return { name: title ? `WhatsApp Chat with ${title}.txt` : 'chat.txt', content: line.repeat(messageCount) };
}
