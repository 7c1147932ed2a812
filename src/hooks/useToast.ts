import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '../services/ServicesContext';
import { hideToast, useToastStore, type Toast } from '../store/toastStore';

const DURATION_MS = 6000;
/** A screen reader's focus has to traverse the screen to reach the toast's action. */
const SCREEN_READER_ACTION_DURATION_MS = 60_000;

/** Returns the current toast, which it announces and hides after a timeout. */
export function useToast(): Toast | null {
  const { screenReader } = useServices();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    let isCancelled = false;
    let timer = setTimeout(hideToast, DURATION_MS);
    void screenReader.isEnabled().then((hasScreenReader) => {
      if (isCancelled || !hasScreenReader || !toast.action) return;
      clearTimeout(timer);
      timer = setTimeout(hideToast, SCREEN_READER_ACTION_DURATION_MS);
    });
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [screenReader, toast]);

  return toast;
}
