export { SignedInLayout as default } from '../../src/features/navigation/layouts/SignedInLayout';

// Puts the tabs beneath a screen that a link opens, so that Back leads to Home.
export const unstable_settings = { anchor: '(tabs)' };
