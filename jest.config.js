const UNTRANSPILED_PACKAGES = ['nativewind', 'lucide-react-native', '@gorhom', '@shopify/flash-list'];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/plugins'],
    testMatch: ['**/*.test.js'],
    setupFiles: ['<rootDir>/test/support/native-mocks.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    moduleNameMapper: { '\\.css$': '<rootDir>/test/support/empty-module.js' },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 300_000,
  // Each test file loads React Native again, so a worker is restarted before it exhausts its heap.
  workerIdleMemoryLimit: '1500MB',
};
