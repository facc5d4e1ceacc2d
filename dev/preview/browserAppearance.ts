import type { SystemAppearance } from '@/services/appearance/appearance';

export const browserAppearance: SystemAppearance = {
  setColorScheme(colorScheme) {
    document.documentElement.style.colorScheme =
      colorScheme === 'unspecified' ? 'light dark' : colorScheme;
  },
};
