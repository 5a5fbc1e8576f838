import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { createMemoryDevice } from '../../dev/device/memory-device';
import { createDevice } from '.';

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

const TEST_CONTROLS = ['connectivity.setConnected', 'files.setPickedFile', 'incomingShare.receiveFiles'];

function listFunctionPaths(object) {
  return Object.entries(object).flatMap(([name, value]) =>
    typeof value === 'function' ? name : listFunctionPaths(value).map((path) => `${name}.${path}`),
  );
}

beforeEach(() => jest.clearAllMocks());

test('has every function that screen tests call on the stand-in', () => {
  const devicePaths = listFunctionPaths(createDevice());

  const missingPaths = listFunctionPaths(createMemoryDevice()).filter((path) => !devicePaths.includes(path));

  expect(missingPaths).toEqual(TEST_CONTROLS);
});

test('keeps the splash screen until splash.hide is called', () => {
  const { splash } = createDevice();
  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(hide).not.toHaveBeenCalled();

  splash.hide();

  expect(hide).toHaveBeenCalledTimes(1);
});
