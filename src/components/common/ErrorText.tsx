import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

interface ErrorTextProps {
  /** Nothing is rendered without it. */
  message: string | undefined;
  style?: StyleProp<TextStyle>;
}

/** Shows a field's error and announces it to screen readers. */
export function ErrorText({ message, style }: ErrorTextProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="label" color="error" style={style}>
      {message}
    </AppText>
  );
}
