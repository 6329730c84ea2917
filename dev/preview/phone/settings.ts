import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

export interface PhoneSettings {
  server: 'django' | 'memory';
  isKeyboardSimulated: boolean;
  textScale: number;
}

export const settingsStore = createStore<PhoneSettings>()(
  persist(
    (): PhoneSettings => ({
      server: 'django',
      isKeyboardSimulated: false,
      textScale: 1,
    }),
    {
      name: 'sparkfold.settings',
      storage: createJSONStorage(() => localStorage),
    },
  ),
);
