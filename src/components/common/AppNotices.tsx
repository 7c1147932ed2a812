import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToast } from '../../hooks/useToast';
import { useStorageStatusStore } from '../../store/persistence/storageStatusStore';
import { hideToast } from '../../store/toastStore';
import { MAX_CONTENT_WIDTH, spacing } from '../../theme/tokens';
import { Notice } from './Notice';

/** Clears the tab bar and a screen's footer button at the default text size. */
const BOTTOM_OFFSET = 88;

/** Shows storage problems and the current toast above every screen. */
export function AppNotices(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const toast = useToast();
  const hasFailedWrite = useStorageStatusStore((status) => status.hasFailedWrite);
  const readProblem = useStorageStatusStore((status) => Object.values(status.readProblemsByKey).at(0));
  const [isReadProblemDismissed, setIsReadProblemDismissed] = useState(false);

  function runToastAction(): void {
    hideToast();
    toast?.action?.onPress();
  }

  return (
    <View
      pointerEvents="box-none"
      style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET * Math.max(1, fontScale) }]}
    >
      {hasFailedWrite && (
        <Notice isFloating icon={TriangleAlert} color="error" message={t('common:storage.writeFailed')} />
      )}
      {readProblem && !isReadProblemDismissed && (
        <Notice
          isFloating
          icon={TriangleAlert}
          color="warning"
          isAnnounced
          message={t(`common:storage.${readProblem}`)}
          action={{ label: t('common:actions.close'), onPress: () => setIsReadProblemDismissed(true) }}
        />
      )}
      {toast && (
        <Notice
          isFloating
          message={toast.message}
          action={toast.action && { label: toast.action.label, onPress: runToastAction }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
