const { copyFileSync, mkdirSync } = require('node:fs')
const path = require('node:path')

const { getDefaultConfig } = require('expo/metro-config')

// index.ts loads these files at run time; Expo serves and exports the public directory.
const STATIC_FILES = [
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'pdfjs-dist/legacy/build/pdf.min.mjs',
  'pdfjs-dist/legacy/build/pdf.worker.min.mjs'
]

const publicDirectory = path.join(__dirname, 'public')
mkdirSync(publicDirectory, { recursive: true })
for (const file of STATIC_FILES) {
  copyFileSync(require.resolve(file), path.join(publicDirectory, path.basename(file)))
}

const config = getDefaultConfig(__dirname)
config.watchFolders = [path.resolve(__dirname, '../../..')]

module.exports = config
