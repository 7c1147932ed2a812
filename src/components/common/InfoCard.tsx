import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/themes';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';

interface InfoCardProps {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  message: string;
}

export function InfoCard({ icon, color, title, message }: InfoCardProps): ReactElement {
  return (
    <Card accessible style={styles.card}>
      <IconTile icon={icon} color={color} />
      <View style={styles.text}>
        <AppText weight="semibold">{title}</AppText>
        <AppText variant="label" color="textSecondary">
          {message}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row' }, text: { flex: 1, gap: 2 } });
