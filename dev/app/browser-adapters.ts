import type { TokenStore } from '@/services/adapters';

const TOKEN_KEY = 'token';

export const browserTokenStore: TokenStore = {
  readToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
  writeToken(token) {
    localStorage.setItem(TOKEN_KEY, token);
    return Promise.resolve();
  },
  deleteToken() {
    localStorage.removeItem(TOKEN_KEY);
    return Promise.resolve();
  },
};

export function downloadCsvFile(fileName: string, content: ArrayBuffer) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}
