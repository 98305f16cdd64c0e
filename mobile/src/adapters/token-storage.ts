import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

export interface TokenStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The iOS keychain, or storage encrypted with the Android keystore. A key has only letters, digits, `.`, `-` and `_`. */
export function createTokenStorage(): TokenStorage {
  return { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync };
}
