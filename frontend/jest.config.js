const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@sentry/react-native',
  '@shopify',
  '@gorhom',
  '@notifee',
  'lucide-react-native',
  'uuid',
  'standard-navigation'
]

const sharedOptions = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Jest has no XMLHttpRequest, so requests go through axios's Node.js build.
    '^axios$': require.resolve('axios')
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/'
  ]
}

const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/test/(screens|platform)/'],
  testEnvironment: '<rootDir>/test/support/jest/node_environment.js'
}

const createPlatformProject = (platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  transform: { '\\.mjs$': 'babel-jest' },
  testMatch: ['<rootDir>/test/**/*.test.tsx', '<rootDir>/test/{screens,platform}/**/*.test.ts'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/jest/platform_setup.js'],
  testEnvironment: '<rootDir>/test/support/jest/platform_environment.js'
})

module.exports = {
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
  testTimeout: 60_000,
  workerIdleMemoryLimit: '2GB'
}
