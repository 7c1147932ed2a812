import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { Card } from '../common/Card';

const MIN_TEXT_WIDTH = 120;

interface ActionCardProps {
  leading: ReactNode;
  action: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Text between a picture and a button. In a narrow card, the button takes a row of its own. */
export function ActionCard({ leading, action, style, children }: ActionCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Card style={[styles.card, style]}>
      {leading}
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>{children}</View>
      <View style={styles.action}>{action}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  // While the two share a row, the text takes nearly all of its free space.
  text: { flexGrow: 100, flexShrink: 1 },
  action: { flexGrow: 1 },
});
