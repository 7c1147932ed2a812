import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { applyOpacity } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';
import { createStylesHook, useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { RingMeter } from '../common/RingMeter';
import { AppIconPreview } from '../settings/AppIconPreview';

const ROUTINE_LINE_WIDTHS = [34, 22, 28];

function RoutinesPicture(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.routine}>
      {ROUTINE_LINE_WIDTHS.map((width) => (
        <View key={width} style={styles.routineRow}>
          <View style={styles.routineDot} />
          <View style={[styles.routineLine, { width }]} />
        </View>
      ))}
    </View>
  );
}

function AppearancePicture(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.icons}>
      <AppIconPreview iconId="cobalt" size={32} />
      <View style={styles.frontIcon}>
        <AppIconPreview iconId="gold" size={42} />
      </View>
      <AppIconPreview iconId="ember" size={32} />
    </View>
  );
}

function BackupPicture(): ReactElement {
  const { colors } = useTheme();
  return (
    <RingMeter fraction={0.75} size={44} color="proAccent">
      <CloudUpload size={20} color={colors.textPrimary} />
    </RingMeter>
  );
}

const BENEFITS = [
  { name: 'routines', Picture: RoutinesPicture },
  { name: 'appearance', Picture: AppearancePicture },
  { name: 'backup', Picture: BackupPicture },
] as const;

export function PaywallBenefits(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.benefits}>
      {BENEFITS.map(({ name, Picture }) => (
        <View key={name} style={styles.benefit}>
          <View aria-hidden style={styles.picture}>
            <Picture />
          </View>
          <AppText variant="caption" isCentered>
            {t(`pro:paywall.benefits.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  benefits: { flexDirection: 'row', gap: spacing.xs },
  benefit: { flex: 1, alignItems: 'center', gap: spacing.sm },
  picture: { height: 44, justifyContent: 'center' },
  icons: { flexDirection: 'row', alignItems: 'center' },
  frontIcon: { zIndex: 1, marginHorizontal: -spacing.sm },
  routine: { width: 60, gap: 3 },
  routineRow: {
    height: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: 4,
    backgroundColor: applyOpacity(colors.proAccent, 0.18),
  },
  routineDot: { width: 6, height: 6, borderRadius: radius.full, backgroundColor: colors.proAccent },
  routineLine: { height: 3, borderRadius: radius.full, backgroundColor: colors.textPrimary },
}));
