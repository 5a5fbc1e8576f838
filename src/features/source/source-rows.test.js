import { buildItem } from '../../../test/build-item';
import { buildSourceRows, selectSourceMessages } from './source-rows';

describe('buildSourceRows', () => {
  test('starts each day with a separator', () => {
    const rows = buildSourceRows([
      { index: 4, sentAt: '2027-01-12T08:00:00' },
      { index: 5, sentAt: '2027-01-12T23:59:00' },
      { index: 6, sentAt: '2027-01-13T00:01:00' },
    ]);

    expect(rows.map((row) => row.key)).toEqual(['day:4', 'message:4', 'message:5', 'day:6', 'message:6']);
  });

  test('counts the omitted messages between two indexes', () => {
    const rows = buildSourceRows([
      { index: 4, sentAt: '2027-01-12T08:00:00' },
      { index: 28, sentAt: '2027-01-12T19:40:00' },
    ]);

    expect(rows[2]).toMatchObject({ kind: 'gap', count: 23 });
  });
});

describe('selectSourceMessages', () => {
  const PENDING_STATE = {
    item: buildItem({ excerpts: [{ index: 4, text: 'excerpt' }] }),
    chat: { transcriptExpiresAt: '2027-01-14T08:00:00Z' },
    source: undefined,
    error: null,
    isOnline: true,
    now: new Date('2027-01-13T10:00:00Z'),
  };
  const SOURCE = { isTranscriptAvailable: true, messages: [{ index: 4, text: 'transcript' }] };
  const AFTER_EXPIRY = new Date('2027-01-14T08:00:00Z');

  test('returns null while the request is pending', () => {
    expect(selectSourceMessages(PENDING_STATE)).toBeNull();
  });

  test('returns the loaded transcript messages', () => {
    const selection = selectSourceMessages({ ...PENDING_STATE, source: SOURCE });

    expect(selection).toEqual({ messages: [{ index: 4, text: 'transcript' }], fallbackReason: null });
  });

  test.each([
    ['the server has deleted the transcript', { source: { isTranscriptAvailable: false, messages: [] } }, 'expired'],
    ['a loaded transcript expires', { source: SOURCE, now: AFTER_EXPIRY }, 'expired'],
    ['the transcript expires offline', { isOnline: false, now: AFTER_EXPIRY }, 'expired'],
    ['the phone is offline', { isOnline: false }, 'offline'],
    ['the request times out', { error: { code: 'timeout' } }, 'failed'],
  ])('falls back to the excerpts when %s', (_name, state, fallbackReason) => {
    const selection = selectSourceMessages({ ...PENDING_STATE, ...state });

    expect(selection).toEqual({ messages: [{ index: 4, text: 'excerpt', isCited: true }], fallbackReason });
  });
});
