import { Platform } from 'react-native';

import { getStackAnimation } from './use-stack-options';

test.each([
  [false, { ios: 'default', android: 'ios_from_right' }],
  [true, { ios: 'default', android: 'ios_from_left' }],
])('slides in from the end of the layout when isRtl is %s', (isRtl, expectedAnimations) => {
  expect(getStackAnimation({ isRtl, isMotionReduced: false })).toBe(expectedAnimations[Platform.OS]);
});

test('fades when motion is reduced', () => {
  expect(getStackAnimation({ isRtl: true, isMotionReduced: true })).toBe('fade');
});
