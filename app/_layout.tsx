export { RootLayout as default } from '@/features/shell/RootLayout';

/** A link to any other route opens above the tabs, so Back has somewhere to go. */
export const unstable_settings = { anchor: '(tabs)' };
