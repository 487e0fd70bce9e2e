import path from 'node:path'

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../..')
export const FRONTEND_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'frontend')
export const BACKEND_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'backend')

/** Ignored by git: exported bundles, logs and the files that test servers store. */
export const CACHE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.cache')
