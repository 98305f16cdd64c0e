import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStorage } from './token-storage';

/** Browsers have no keychain, so the token is kept in the origin's localStorage. */
export function createTokenStorage(): TokenStorage {
  return AsyncStorage;
}
