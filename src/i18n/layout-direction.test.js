import { createMemoryDevice } from '../../dev/device/memory-device';
import { syncLayoutDirection } from './layout-direction';

test('does not reload when the direction matches', async () => {
  const device = createMemoryDevice();

  await syncLayoutDirection(device, 'ltr');

  expect(device.calls.reloadCount).toBe(0);
});

test('stores a matching direction, so that the system language cannot change it', async () => {
  const applyDirection = jest.fn();

  await syncLayoutDirection(createMemoryDevice({ layout: { applyDirection } }), 'ltr');

  expect(applyDirection).toHaveBeenCalledWith(false);
});

test('reloads once for each change of direction', async () => {
  const device = createMemoryDevice();

  for (const direction of ['rtl', 'rtl', 'ltr', 'ltr', 'rtl', 'rtl']) await syncLayoutDirection(device, direction);

  expect(device.calls.reloadCount).toBe(3);
});

test('reports a pending reload while the previous direction is active', async () => {
  const device = createMemoryDevice({ layout: { isRtl: () => false } });

  expect(await syncLayoutDirection(device, 'rtl')).toEqual({ isReloadPending: true });
});

test('does not loop on a phone that ignores the direction', async () => {
  const device = createMemoryDevice({ layout: { isRtl: () => false } });
  await syncLayoutDirection(device, 'rtl');

  const result = await syncLayoutDirection(device, 'rtl');

  expect(result).toEqual({ isReloadPending: false });
  expect(device.calls.reloadCount).toBe(1);
});
