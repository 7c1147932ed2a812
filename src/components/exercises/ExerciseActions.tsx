import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import { radius, spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';

export function ExerciseActions({ exerciseId }: { exerciseId: ExerciseId }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Button
        label={t('library:detail.startCameraSet')}
        icon={Camera}
        onPress={() => navigation.navigate('CameraSet', { exerciseId })}
        style={styles.startButton}
      />
      <IconButton
        icon={PencilLine}
        accessibilityLabel={t('common:actions.logManually')}
        onPress={() => navigation.navigate('ManualLog', { exerciseId })}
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
