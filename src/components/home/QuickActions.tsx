import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useStartWorkout } from '../../hooks/workout/useStartWorkout';
import { useManualLogDraftStore } from '../../store/manualLogDraftStore';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { PressableCard } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { WrappingRow } from '../common/WrappingRow';

export function QuickActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startWorkout = useStartWorkout();
  const hasDraft = useManualLogDraftStore((state) => state.draft !== null);
  const actions = [
    { label: t('home:freeWorkout'), icon: Camera, onPress: () => startWorkout({ items: [] }) },
    {
      label: t(hasDraft ? 'home:continueLog' : 'common:actions.logManually'),
      icon: NotebookPen,
      onPress: () => navigation.navigate('ManualLog'),
    },
  ];
  return (
    <WrappingRow minItemWidth={136}>
      {actions.map(({ label, icon, onPress }) => (
        <PressableCard key={label} accessibilityLabel={label} onPress={onPress} style={styles.action}>
          <IconTile icon={icon} />
          <AppText variant="label" weight="semibold" style={styles.label}>
            {label}
          </AppText>
        </PressableCard>
      ))}
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  label: { flex: 1 },
});
