import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Lock from 'lucide-react-native/icons/lock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Exercise } from '../../domain/exercises/catalogue';
import { useProGate } from '../../hooks/pro/useProGate';
import { radius, spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';

export function ExerciseActions({ exercise }: { exercise: Exercise }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPro, requirePro } = useProGate();
  const isLocked = exercise.proOnly && !isPro;
  const params = { exerciseId: exercise.id };

  function runWhenUnlocked(action: () => void): void {
    if (isLocked) requirePro(action);
    else action();
  }

  return (
    <View style={styles.row}>
      <Button
        label={t('library:detail.startCameraSet')}
        accessibilityHint={isLocked ? t('library:needsPro') : undefined}
        icon={isLocked ? Lock : Camera}
        variant={isLocked ? 'pro' : 'primary'}
        onPress={() => runWhenUnlocked(() => navigation.navigate('CameraSet', params))}
        style={styles.startButton}
      />
      <IconButton
        icon={PencilLine}
        accessibilityLabel={t('common:actions.logManually')}
        onPress={() => runWhenUnlocked(() => navigation.navigate('ManualLog', params))}
        style={styles.logButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
  startButton: { flex: 1 },
  logButton: { width: 52, height: 'auto', borderRadius: radius.button },
});
