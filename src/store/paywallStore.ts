import { create } from 'zustand';

/** Holds the action that opened the paywall. It is not a route parameter, because those must be serializable. */
export const usePaywallStore = create<{ onUnlocked: (() => void) | null }>(() => ({ onUnlocked: null }));
