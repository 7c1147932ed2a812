import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getCurrentSet } from '../../domain/workout/workout';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useIsTablet } from '../../hooks/useIsTablet';
import { formatSetPosition, formatWorkoutTitle } from '../../i18n/formatWorkout';
import { MAX_CONTENT_WIDTH } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import type { StepProps } from './stepProps';

interface StepScreenProps extends StepProps {
  /** Replaces the default, which names the current set. */
  heading?: { title: string; subtitle: string };
  /** Shown before the options button. */
  headerAction?: ReactNode;
  /** Uses the full width in landscape, for `StepColumns`. */
  isWide?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every player step except the live camera. */
export function StepScreen(props: StepScreenProps): ReactElement {
  const { workout, heading, headerAction, isWide, footer, children, onClose, onOpenOptions } = props;
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  const isTablet = useIsTablet();
  const { fontScale } = useWindowDimensions();
  // In landscape, a footer would take a quarter of a phone's height.
  const isFooterInHeader = isLandscape && !isTablet && fontScale <= 1;
  const set = getCurrentSet(workout);
  const defaultHeading = set
    ? { title: t(`catalogue:exercises.${set.exerciseId}.name`), subtitle: formatSetPosition(workout) }
    : { title: formatWorkoutTitle(workout) };
  return (
    <Screen
      {...(heading ?? defaultHeading)}
      navigationButton="close"
      onNavigate={onClose}
      headerActions={
        set && (
          <>
            {headerAction}
            {isFooterInHeader && footer && <View style={styles.headerButtons}>{footer}</View>}
            <IconButton
              icon={Ellipsis}
              accessibilityLabel={t('workout:options.title')}
              onPress={onOpenOptions}
            />
          </>
        )
      }
      isWide={isWide && isLandscape}
      footer={!isFooterInHeader && footer && <View style={styles.footer}>{footer}</View>}
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerButtons: { width: 280 },
  footer: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
