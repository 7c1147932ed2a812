import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LevelProgress } from '../../domain/progress/levels';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Sheet } from '../common/Sheet';
import { LevelRing } from './LevelRing';

export function LevelSheet({
  progress,
  onClose,
}: {
  progress: LevelProgress;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { level, fraction, xp, xpToNextLevel } = progress;
  return (
    <Sheet
      isOpen
      title={t('progress:level.title', { level })}
      message={t('progress:level.rules')}
      onClose={onClose}
    >
      <View style={styles.content}>
        <LevelRing level={level} fraction={fraction} size={128} />
        <AppText variant="title" style={styles.total}>
          {t('progress:level.totalXp', { xp })}
        </AppText>
        <AppText color="textSecondary">
          {t('progress:level.nextLevel', { xp: xpToNextLevel, level: level + 1 })}
        </AppText>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingVertical: spacing.md },
  total: { marginTop: spacing.lg },
});
