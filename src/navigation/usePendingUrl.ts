import { addEventListener, getLinkingURL } from 'expo-linking';
import { useEffect, useState } from 'react';

/** Holds the launch URL, or the last link opened while `isWaiting`, until the navigator has opened it. */
export function usePendingUrl(isWaiting: boolean): { pendingUrl: string | null; clearPendingUrl(): void } {
  const [pendingUrl, setPendingUrl] = useState(getLinkingURL);
  useEffect(() => {
    if (!isWaiting) return;
    const subscription = addEventListener('url', ({ url }) => setPendingUrl(url));
    return () => subscription.remove();
  }, [isWaiting]);
  return { pendingUrl, clearPendingUrl: () => setPendingUrl(null) };
}
