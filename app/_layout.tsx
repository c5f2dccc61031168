export { RootLayout as default } from '@/screens/layout/RootLayout';

/** A deep link opens its screen on top of the Song List. */
export const unstable_settings = { anchor: 'index' };
