import type { resources } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    // Listing every namespace lets any `t` function take a checked `namespace:key`.
    defaultNS: ['common', ...(keyof typeof resources)[]];
    resources: typeof resources;
  }
}
