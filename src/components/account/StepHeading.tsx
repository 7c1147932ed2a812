import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';

interface StepHeadingProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function StepHeading({ icon, title, message }: StepHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <IconTile icon={icon} size={52} />
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs }, title: { marginTop: spacing.sm } });
