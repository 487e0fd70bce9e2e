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

// Each screen suite loads the whole app, so by default Android runs only the suites that cover
// a native adapter or the store link. ALL_ANDROID_SCREENS=1 runs the others too.
const ANDROID_SCREEN_SUITES = process.env.ALL_ANDROID_SCREENS
  ? '*'
  : '{documents,vaccine_reminders,outdated_app}'

const createPlatformProject = (platform, screenSuites) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  transform: { '\\.mjs$': 'babel-jest' },
  testMatch: [
    '<rootDir>/test/{components,platform}/**/*.test.{ts,tsx}',
    `<rootDir>/test/screens/${screenSuites}.test.tsx`
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/jest/platform_setup.js'],
  testEnvironment: '<rootDir>/test/support/jest/platform_environment.js'
})

module.exports = {
  projects: [
    nodeProject,
    createPlatformProject('ios', '*'),
    createPlatformProject('android', ANDROID_SCREEN_SUITES)
  ],
  testTimeout: 60_000,
  workerIdleMemoryLimit: '2GB'
}
