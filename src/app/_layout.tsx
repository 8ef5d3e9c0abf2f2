export { RootLayout as default } from '../features/navigation/RootLayout';

/** A screen that a link opens has the tabs beneath it. */
export const unstable_settings = { anchor: '(tabs)' };
