import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createStylesHook, useTheme } from '../../theme/useTheme';

const ACTION_WIDTH = 96;

interface SwipeToDeleteProps {
  onDelete(): void;
  children: ReactNode;
}

/** Deletes a row of a card when it is swiped against the reading direction. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const { i18n } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isRtl = i18n.dir() === 'rtl';
  const renderAction = (): ReactElement => (
    <View style={styles.action}>
      <Trash size={20} color={colors.textOnAccent} />
    </View>
  );
  return (
    <Swipeable
      renderLeftActions={isRtl ? renderAction : undefined}
      renderRightActions={isRtl ? undefined : renderAction}
      overshootLeft={false}
      overshootRight={false}
      childrenContainerStyle={styles.content}
      onSwipeableWillOpen={onDelete}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.error,
  },
  content: { backgroundColor: colors.surface },
}));
