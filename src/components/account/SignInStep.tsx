import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme/tokens';
import { ArtworkArea } from '../artwork/ArtworkArea';
import { ArtworkScreen } from '../artwork/ArtworkScreen';
import { FigureGroup } from '../artwork/FigureGroup';
import { AppText } from '../common/AppText';

const EXERCISE_IDS = ['high-knees', 'jumping-jack', 'biceps-curl'] as const;

interface SignInStepProps extends Omit<ComponentProps<typeof ArtworkScreen>, 'artwork'> {
  heading: string;
  message: string;
}

/** The layout of each sign-in step. The artwork shrinks to keep the field above the keyboard. */
export function SignInStep({ heading, message, children, ...screenProps }: SignInStepProps): ReactElement {
  // Above the field, a message in large text would push the field behind the keyboard.
  const isLargeText = useIsLargeText();
  useAnnouncement(message);
  const messageText = (
    <AppText color="textSecondary" isCentered>
      {message}
    </AppText>
  );
  return (
    <ArtworkScreen
      {...screenProps}
      artwork={
        <ArtworkArea>
          {(size) => <FigureGroup exerciseIds={EXERCISE_IDS} aspectRatio={0.56} color="accent" size={size} />}
        </ArtworkArea>
      }
    >
      <View style={styles.text}>
        <AppText role="heading" variant="title" isCentered>
          {heading}
        </AppText>
        {!isLargeText && messageText}
      </View>
      {children}
      {isLargeText && messageText}
    </ArtworkScreen>
  );
}

const styles = StyleSheet.create({ text: { gap: spacing.xs } });
