import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, radius, spacing } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from './AppText';

export interface SheetProps {
  isOpen: boolean;
  title: string;
  message?: string;
  /** Leaves drags on the content, such as a picker's wheel, to that content. The handle still moves the sheet. */
  hasDraggableContent?: boolean;
  onClose(): void;
  children?: ReactNode;
}

// The library's own background and handle are screen reader stops with English labels and no action.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View pointerEvents="none" style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

/** iOS presents one modal at a time, so a flow with several steps changes the content of one sheet. */
export function Sheet({
  isOpen,
  title,
  message,
  hasDraggableContent,
  onClose,
  children,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  if (!isOpen) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView onAccessibilityEscape={onClose} style={styles.fill}>
        <Pressable
          role="button"
          accessibilityLabel={t('common:actions.close')}
          onPress={onClose}
          style={styles.backdrop}
        />
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.column}>
          <View pointerEvents="box-none" style={styles.fill}>
            <BottomSheet
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              enablePanDownToClose
              enableContentPanningGesture={!hasDraggableContent}
              topInset={insets.top + spacing.lg}
              onClose={onClose}
              backgroundComponent={SheetBackground}
              handleComponent={SheetHandle}
            >
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
                  <AppText role="heading" variant="heading">
                    {title}
                  </AppText>
                  {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
                  {children}
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  fill: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: '#00000099' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  background: {
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  handleArea: { alignItems: 'center', padding: 10 },
  handle: { width: 36, height: 4, borderRadius: radius.full, backgroundColor: colors.textSecondary },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
