import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'

import { FRONTEND_DIRECTORY } from '../../dev/scripts/project_paths'

function readExpoJson(command: string) {
  const output = execFileSync('npx', [...command.split(' '), '--json'], {
    cwd: FRONTEND_DIRECTORY,
    encoding: 'utf8'
  })
  return JSON.parse(output)
}

test('no React Native library that iOS links depends on a Google pod', () => {
  const { dependencies } = readExpoJson(
    'expo-modules-autolinking react-native-config --platform ios'
  )

  const podspecs = Object.values(dependencies).map(({ platforms }) =>
    readFileSync(platforms.ios.podspecPath, 'utf8')
  )
  const podNames = podspecs.join('\n').match(/(?<=\.dependency ['"])[^'"]+/g)
  expect(podNames.filter((name) => /Google|Firebase|MLKit/.test(name))).toEqual([])
})

test("the Android manifest removes the service that uploads ML Kit's metrics", () => {
  const { manifest } = readExpoJson('expo config --type introspect')._internal.modResults.android

  expect(manifest.manifest.application[0].service).toContainEqual({
    $: {
      'android:name': 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      'tools:node': 'remove'
    }
  })
})
