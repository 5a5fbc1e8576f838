const { configure } = require('expo-router/testing-library');

// Screens talk to a real HTTP server, which can take longer than the default of one second.
configure({ asyncUtilTimeout: 15_000 });

// The router's testing library installs Reanimated's mock, which lacks these two functions.
Object.assign(require('react-native-reanimated'), {
  useReducedMotion: () => false,
  makeMutable(initialValue) {
    const mutable = {
      value: initialValue,
      get: () => mutable.value,
      set(value) {
        mutable.value = typeof value === 'function' ? value(mutable.value) : value;
      },
      modify(modifier) {
        mutable.value = modifier(mutable.value);
      },
    };
    return mutable;
  },
});
