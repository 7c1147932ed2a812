import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Routine } from '../../domain/training/plan';
import { useRoutineActions } from '../../hooks/routines/useRoutineActions';
import { formatPlanSize } from '../../i18n/formatPlan';
import { spacing } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { MenuSheet } from '../common/MenuSheet';
import { ThumbnailRow } from '../programs/ThumbnailRow';

export function RoutineCard({ routine }: { routine: Routine }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { startRoutine, editRoutine, duplicateRoutine, removeRoutine } = useRoutineActions(routine);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { name, items } = routine;
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText variant="subheading">{name}</AppText>
          <AppText variant="label" color="textSecondary">
            {formatPlanSize(items)}
          </AppText>
        </View>
        <IconButton
          icon={Ellipsis}
          color="textSecondary"
          isPlain
          accessibilityLabel={t('routines:options', { name })}
          onPress={() => setIsMenuOpen(true)}
        />
        <IconButton
          icon={Play}
          color="textOnAccent"
          accessibilityLabel={t('routines:start', { name })}
          onPress={startRoutine}
          style={styles.startButton}
        />
      </View>
      <ThumbnailRow items={items} />
      <MenuSheet
        isOpen={isMenuOpen}
        title={name}
        onClose={() => setIsMenuOpen(false)}
        items={[
          { title: t('common:actions.edit'), icon: Pencil, onPress: editRoutine },
          { title: t('routines:duplicate'), icon: Copy, onPress: duplicateRoutine },
          { title: t('common:actions.delete'), icon: Trash, isDestructive: true, onPress: removeRoutine },
        ]}
      />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
  startButton: { backgroundColor: colors.accent },
}));
