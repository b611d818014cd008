const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@backpackapp-io',
  'standard-navigation',
  'p-limit',
  'yocto-queue',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/(tools|server|dist|dist-preview)/'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          presets: ['expo/internal/babel-preset'],
          caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true },
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
  collectCoverageFrom: [
    'app-root.tsx',
    '{components,hooks,lib,navigation,screens,services}/**/*.{ts,tsx}',
    '!**/*.d.ts',
  ],
  coverageReporters: ['text-summary', 'lcov'],
  coverageThreshold: { global: { lines: 90 } },
};
