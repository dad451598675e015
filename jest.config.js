const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
};

function phone(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/screens'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
    // The preset's own transform, with React Compiler on as it is in the app.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    moduleNameMapper,
  };
}

// Far from Uzbekistan, so that any use of the device's own zone shows.
process.env.TZ = 'America/Los_Angeles';

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'rules',
      roots: ['<rootDir>/src', '<rootDir>/test/live', '<rootDir>/test/native'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
      moduleNameMapper,
    },
    phone('ios'),
    phone('android'),
  ],
};
