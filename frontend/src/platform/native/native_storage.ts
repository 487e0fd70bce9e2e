import AsyncStorage from '@react-native-async-storage/async-storage'
import { Platform } from 'react-native'

import type { KeyValueStore } from '../key_value_store'
import { ChunkedStore } from './chunked_store'

/**
 * Android's AsyncStorage cannot read a value above 2 MB, the size of SQLite's cursor window. On iOS
 * a value has no limit and is replaced atomically, whereas `multiSet` is not a transaction.
 */
export const nativeStorage: KeyValueStore =
  Platform.OS === 'android' ? new ChunkedStore(AsyncStorage) : AsyncStorage
