import { scrollToEnd, typeText } from '../../browser/appPage';
import type { AppState } from '../appState';

export const SETTINGS_STATES: AppState[] = [
  { name: 'settings', route: '/settings' },
  { name: 'settings-target', route: '/settings', steps: ['Raise the target'] },
  {
    name: 'settings-cup-error',
    route: '/settings',
    steps: [(page) => typeText(page, 'Cup weight in grams', '1200')],
  },
  { name: 'settings-scrolled', route: '/settings', steps: [scrollToEnd] },
  { name: 'dialog-reset', route: '/settings', steps: ['Reset custom data'] },
  { name: 'about', route: '/about' },
  { name: 'about-scrolled', route: '/about', steps: [scrollToEnd] },
];
