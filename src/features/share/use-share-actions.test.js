import { screen } from '@testing-library/react-native';

import { createMemoryDevice } from '../../../dev/device/memory-device';
import { pressButton } from '../../../test/interactions';
import { seedChat } from '../../../test/item-screens';
import { renderApp } from '../../../test/render-app';

async function shareItem(device) {
  const { account, chat, items } = await seedChat({ items: [{ type: 'todo', title: 'Bring cups' }] });
  await renderApp({ account, device, url: `/chats/${chat.id}/items/${items[0].id}` });
  await pressButton('Share');
}

test("hands an item's text to the share sheet", async () => {
  const device = createMemoryDevice();

  await shareItem(device);

  expect(device.calls.sharedTexts).toEqual(['*Bring cups*\nNobody yet\n\nFrom “Class 3B parents”']);
});

test('shows an error when the share sheet cannot open', async () => {
  await shareItem(createMemoryDevice({ sharing: { shareText: () => Promise.reject(new Error('No activity')) } }));

  expect(await screen.findByText("Couldn't open the share sheet. Try again.")).toBeOnTheScreen();
});
