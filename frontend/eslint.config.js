const { defineConfig, globalIgnores } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')

const COLOR_PATTERN = '/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})|(rgb|hsl)a?\\(.*|white|black)$/i'
const COLOR_MESSAGE = 'Use a token from src/theme instead of a color literal.'

const forbidImports = (target, sources) => ({
  target: `./src/${target}`,
  from: sources.map((source) => `./src/${source}`),
  message: 'Imports point one way: app, presentation, sync, api. See docs/architecture.md.'
})

const importZones = [
  forbidImports('presentation', ['app']),
  forbidImports('sync', ['app', 'presentation']),
  forbidImports('api', ['app', 'presentation', 'sync']),
  forbidImports('platform', ['app', 'presentation', 'sync', 'api']),
  forbidImports('theme', ['app', 'presentation', 'sync', 'api']),
  forbidImports('i18n', ['app', 'presentation', 'sync', 'api']),
  forbidImports('domain', ['app', 'presentation', 'sync', 'platform', 'theme']),
  { target: './src/domain', from: './src/api', except: ['./schema.d.ts'] },
  {
    target: ['app', 'presentation', 'sync', 'api', 'theme', 'i18n'].map((name) => `./src/${name}`),
    from: './src/platform/native',
    message: 'Only index.ts imports the native adapters.'
  },
  {
    target: ['./src', './modules', './index.ts'],
    from: ['./dev', './test'],
    message: 'Production code imports nothing from dev/ or test/.'
  }
]

const restrictedPackages = [
  { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
  { name: '@expo/vector-icons', message: 'Import one icon set: @expo/vector-icons/<set>.' },
  { name: 'pdf-lib', message: 'Import pdf-lib/cjs; the default entry crashes under Metro.' }
].map((entry) => ({ ...entry, allowTypeImports: true }))

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.cache',
    'android',
    'ios',
    'dev/preview/public',
    'test-results',
    'src/api/schema.d.ts'
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
    rules: {
      // These rules parse every imported package to repeat what tsc and the bundlers check.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }]
    }
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } }
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', { paths: restrictedPackages }]
    }
  },
  {
    files: ['index.ts', '{src,dev,modules}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }]
    }
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/theme/**'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
      'no-restricted-syntax': [
        'error',
        { selector: `Literal[value=${COLOR_PATTERN}]`, message: COLOR_MESSAGE },
        { selector: `TemplateElement[value.raw=${COLOR_PATTERN}]`, message: COLOR_MESSAGE }
      ]
    }
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|@react-|expo|@expo/|@tanstack/|axios|zustand|node:)',
              message: 'src/domain is pure: no React and no I/O.'
            }
          ]
        }
      ]
    }
  },
  {
    // Playwright names a fixture's callback `use`, and requires destructuring even when empty.
    files: ['test/e2e/**', 'test/screenshots/**', 'test/benchmark/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' }
  }
])
