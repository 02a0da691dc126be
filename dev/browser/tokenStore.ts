import type {TokenStore} from '../../src/services/platform';

export const TOKEN_STORAGE_KEY = 'foyer.token';

export const browserTokenStore: TokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_STORAGE_KEY),
  writeToken: async token => localStorage.setItem(TOKEN_STORAGE_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
};
