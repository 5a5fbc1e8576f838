import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { buildRepeatedExport } from '../../../test/build-repeated-export';
import { pressButton } from '../../../test/interactions';
import { findDigest } from '../../../test/item-screens';
import { createAccount, nodeHttpAdapter, renderApp } from '../../../test/render-app';
import { loadSettings } from '../../lib/settings';

let account;
let space;

beforeEach(async () => {
  account = await createAccount();
  space = await account.createSpace();
});

const createTimeoutError = () => new AxiosError('timeout exceeded', AxiosError.ECONNABORTED);

/** Presses Summarize. `firstUploadAdapter` handles the first upload, and the server every other request. */
async function startImport(firstUploadAdapter = nodeHttpAdapter) {
  const uploadAdapter = jest.fn(nodeHttpAdapter).mockImplementationOnce(firstUploadAdapter);
  const httpAdapter = (config) => (config.method === 'post' ? uploadAdapter(config) : nodeHttpAdapter(config));
  const view = await renderApp({ account, url: '/import', httpAdapter });
  view.device.files.setPickedFile(buildRepeatedExport());
  await pressButton('Pick file');
  await pressButton('Summarize');
  return view;
}

async function dropResponse(config) {
  await nodeHttpAdapter(config);
  throw createTimeoutError();
}

/** Starts an import and goes back while its upload is pending; `adapter` then handles the upload. */
async function leaveDuringUpload(adapter) {
  let resumeUpload;
  const uploadPause = new Promise((resolve) => {
    resumeUpload = resolve;
  });
  const view = await startImport((config) => uploadPause.then(() => adapter(config)));
  await screen.findByLabelText('Uploading: in progress');
  await pressButton('Back');
  await act(async () => resumeUpload());
  return view;
}

async function getLastSpaceId(device) {
  return (await loadSettings(device.storage)).store.getState().lastSpaceId;
}

test('remembers the Space as the last used', async () => {
  const { device } = await startImport();

  await findDigest();

  expect(await getLastSpaceId(device)).toBe(space.id);
});

test('a retry after a lost response makes one Chat', async () => {
  await startImport(dropResponse);
  await screen.findByText('The server is taking too long. Try again.');

  await pressButton('Retry');

  await findDigest();
  expect(await account.listChats()).toHaveLength(1);
});

test('Home counts a Chat whose upload response was lost', async () => {
  await startImport(dropResponse);
  await screen.findByRole('button', { name: 'Retry' });

  await pressButton('Back');

  expect(await screen.findByText('1 chat · updated today')).toBeOnTheScreen();
});

test('a retry with another name says that the first attempt arrived', async () => {
  await startImport(dropResponse);
  await screen.findByRole('button', { name: 'Retry' });

  fireEvent.changeText(screen.getByLabelText('Chat name'), 'Parents');
  await pressButton('Retry');

  expect(await screen.findByText(/^Your earlier attempt did arrive/)).toBeOnTheScreen();
  expect(await account.listChats()).toMatchObject([{ title: 'Class 3B' }]);
});

test("shows the server's refusal", async () => {
  const response = { status: 413, data: { code: 'file_too_large' } };

  await startImport((config) => Promise.reject(new AxiosError('refused', 'ERR_BAD_REQUEST', config, null, response)));

  expect(await screen.findByText('File too large (max 5 MB)')).toBeOnTheScreen();
});

test('finishes an upload after the user leaves, without navigating', async () => {
  const { device, getPathname } = await leaveDuringUpload(nodeHttpAdapter);

  await waitFor(async () => expect(await getLastSpaceId(device)).toBe(space.id));

  expect(await account.listChats()).toHaveLength(1);
  expect(getPathname()).toBe('/');
});

test('reports an upload that fails after the user leaves', async () => {
  await leaveDuringUpload(() => Promise.reject(createTimeoutError()));

  expect(await screen.findByText("“Class 3B” wasn't uploaded. Import it again.")).toBeOnTheScreen();
});
