import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDirectionalIcons } from '../../hooks/useDirectionalIcons';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The header does not scroll, so larger text would leave too little height for the content. */
const MAX_FONT_SCALE = 1.4;

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** A screen without this button, such as a tab, gets a large title. */
  navigationButton?: 'back' | 'close';
  /** Replaces the button's default action, which is to go back. */
  onNavigate?(): void;
  headerActions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  navigationButton,
  onNavigate,
  headerActions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { BackIcon } = useDirectionalIcons();
  return (
    <View style={styles.header}>
      {navigationButton && (
        <IconButton
          icon={navigationButton === 'back' ? BackIcon : X}
          accessibilityLabel={t(`common:actions.${navigationButton}`)}
          onPress={onNavigate ?? (() => navigation.goBack())}
        />
      )}
      <View style={styles.titles}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant={navigationButton ? 'heading' : 'largeTitle'}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
        {subtitle !== undefined && (
          <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {subtitle}
          </AppText>
        )}
      </View>
      {headerActions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
});
