import { I18nManager } from 'react-native';
import { layout } from './layout';

test.each([true, false])('applyDirection(%s) sets both I18nManager flags', (isRtl) => {
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

  layout.applyDirection(isRtl);

  expect(allowRtl).toHaveBeenLastCalledWith(isRtl);
  expect(forceRtl).toHaveBeenLastCalledWith(isRtl);
});

test('isRtl reports the direction in which the app started', () => {
  jest.replaceProperty(I18nManager, 'isRTL', true);

  expect(layout.isRtl()).toBe(true);
});

test('reload restarts the JavaScript runtime', async () => {
  globalThis.expo.reloadAppAsync = jest.fn();

  await layout.reload();

  expect(globalThis.expo.reloadAppAsync).toHaveBeenCalledTimes(1);
});
