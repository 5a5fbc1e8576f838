import { notificationAsync, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { haptics } from './haptics';

jest.mock('expo-haptics');

const CASES = Platform.select({
  ios: [
    { method: 'playSelection', playEffect: selectionAsync, expectedArguments: [] },
    { method: 'playSuccess', playEffect: notificationAsync, expectedArguments: ['success'] },
  ],
  android: [
    { method: 'playSelection', playEffect: performAndroidHapticsAsync, expectedArguments: ['clock-tick'] },
    { method: 'playSuccess', playEffect: performAndroidHapticsAsync, expectedArguments: ['virtual-key'] },
  ],
});

describe.each(CASES)('$method', ({ method, playEffect, expectedArguments }) => {
  test("plays the platform's effect", async () => {
    await haptics[method]();

    expect(playEffect).toHaveBeenLastCalledWith(...expectedArguments);
  });

  test('resolves when the phone cannot play the effect', async () => {
    playEffect.mockRejectedValueOnce(new Error('HapticsNotSupportedException'));

    await expect(haptics[method]()).resolves.toBeUndefined();
  });
});
