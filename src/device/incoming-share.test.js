import { File, Paths } from 'expo-file-system';
import { addEventListener } from 'expo-linking';
import { clearSharedPayloads, getResolvedSharedPayloadsAsync, getSharedPayloads } from 'expo-sharing';
import { AppState } from 'react-native';
import { redirectSystemPath } from '../../app/+native-intent';
import { createIncomingShare } from './incoming-share';

jest.mock('expo-linking', () => ({ addEventListener: jest.fn() }));
jest.mock('expo-sharing');

const SHARE_LINK = 'tachles://expo-sharing';
let storedPayloads;

function buildFilePayload(originalName, shareType = 'file') {
  const copy = new File(Paths.cache, 'expo-sharing', originalName);
  copy.create({ intermediates: true, overwrite: true });
  copy.write('abc');
  return { value: copy.uri, shareType, contentUri: copy.uri, contentSize: null, originalName };
}

const emitLink = (url) => addEventListener.mock.lastCall[1]({ url });
const emitAppState = (appState) => AppState.addEventListener.mock.lastCall[1](appState);

beforeEach(() => {
  storedPayloads = [];
  getSharedPayloads.mockImplementation(() => storedPayloads.map(({ value, shareType }) => ({ value, shareType })));
  getResolvedSharedPayloadsAsync.mockReset().mockImplementation(async () => storedPayloads);
  clearSharedPayloads.mockImplementation(() => {
    storedPayloads = [];
  });
});

describe('isPending', () => {
  test('is false after an ordinary launch', () => {
    expect(createIncomingShare().isPending()).toBe(false);
  });

  test('is true when a share launched the app', () => {
    storedPayloads = [buildFilePayload('chat.zip')];

    expect(createIncomingShare().isPending()).toBe(true);
  });

  test.each([
    ['the share link opens', () => emitLink(SHARE_LINK)],
    ['the app becomes active without a link', () => emitAppState('active')],
  ])('becomes true and notifies subscribers when %s', (_description, emitEvent) => {
    const incomingShare = createIncomingShare();
    const listener = jest.fn();
    incomingShare.subscribe(listener);
    storedPayloads = [buildFilePayload('chat.zip')];

    emitEvent();

    expect(incomingShare.isPending()).toBe(true);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('stays false when the app becomes active while the share is being read', async () => {
    storedPayloads = [buildFilePayload('chat.zip')];
    const incomingShare = createIncomingShare();
    await incomingShare.takeSelection();

    emitAppState('active');

    expect(incomingShare.isPending()).toBe(false);
  });

  test('is false in a client without the share extension', () => {
    getSharedPayloads.mockImplementation(() => {
      throw new Error('FailedToResolveAppGroupIdException');
    });

    expect(createIncomingShare().isPending()).toBe(false);
  });
});

describe('takeSelection', () => {
  test.each(['file', 'text'])('returns a file whose shareType is %s', async (shareType) => {
    storedPayloads = [buildFilePayload('chat.txt', shareType)];

    const { files } = await createIncomingShare().takeSelection();

    expect(files).toMatchObject([{ name: 'chat.txt', size: 3 }]);
  });

  test('returns no files for shared text', async () => {
    storedPayloads = [{ value: 'Hello', shareType: 'text', contentUri: null }];

    expect((await createIncomingShare().takeSelection()).files).toEqual([]);
  });

  test('does not resolve a shared link', async () => {
    storedPayloads = [{ value: 'https://example.com', shareType: 'url' }];

    const { files } = await createIncomingShare().takeSelection();

    expect(files).toEqual([]);
    expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
  });

  test('clears the payloads only on release', async () => {
    storedPayloads = [buildFilePayload('chat.zip')];

    const { release } = await createIncomingShare().takeSelection();
    expect(storedPayloads).toHaveLength(1);
    release();

    expect(storedPayloads).toEqual([]);
  });

  test('keeps a newer share when an older one is released', async () => {
    storedPayloads = [buildFilePayload('older.zip')];
    const incomingShare = createIncomingShare();
    const olderSelection = await incomingShare.takeSelection();
    storedPayloads = [buildFilePayload('newer.zip')];
    emitLink(SHARE_LINK);

    olderSelection.release();

    expect((await incomingShare.takeSelection()).files).toMatchObject([{ name: 'newer.zip' }]);
  });

  test('clears a share that cannot be resolved', async () => {
    storedPayloads = [buildFilePayload('chat.zip')];
    getResolvedSharedPayloadsAsync.mockRejectedValue(new Error('SecurityException'));

    await expect(createIncomingShare().takeSelection()).rejects.toThrow('SecurityException');
    expect(storedPayloads).toEqual([]);
  });
});

test.each([
  { path: SHARE_LINK, initial: true, expected: '/' },
  { path: SHARE_LINK, initial: false, expected: null },
  { path: 'tachles://pinned', initial: false, expected: 'tachles://pinned' },
])('redirectSystemPath maps $path to $expected when initial is $initial', ({ path, initial, expected }) => {
  expect(redirectSystemPath({ path, initial })).toBe(expected);
});
