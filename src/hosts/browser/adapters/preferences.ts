import type { Preferences } from '@/core/api/ports';

export function createWebPreferences(libraryId: string): Preferences {
  return {
    get: async (key) => localStorage.getItem(`${libraryId}/${key}`),
    set: async (key, value) => localStorage.setItem(`${libraryId}/${key}`, value),
  };
}
