import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));

beforeEach(() => jest.clearAllMocks());

test('turns the reachability poll off', () => {
  createConnectivity();

  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s, whatever isInternetReachable is', (isConnected, expected) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expected);
});

test('refreshes the state when the app becomes active', () => {
  createConnectivity().subscribe(jest.fn());

  AppState.addEventListener.mock.lastCall[1]('active');

  expect(refresh).toHaveBeenCalledTimes(1);
});

test('unsubscribing removes both listeners', () => {
  const unsubscribe = createConnectivity().subscribe(jest.fn());

  unsubscribe();

  expect(addEventListener.mock.results[0].value).toHaveBeenCalledTimes(1);
  expect(AppState.addEventListener.mock.results[0].value.remove).toHaveBeenCalledTimes(1);
});
