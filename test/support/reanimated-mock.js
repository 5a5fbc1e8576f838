function makeMutable(initialValue) {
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
}

// Reanimated's own mock, with the two functions that the bottom sheet needs and the mock lacks.
module.exports = {
  ...jest.requireActual('react-native-reanimated/mock'),
  __esModule: true,
  makeMutable,
  useReducedMotion: () => false,
};
