import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listRecords } from '../../domain/workout/workout';
import { formatWorkoutTitle } from '../../i18n/formatWorkout';
import { useWorkoutStore } from '../../store/workoutStore';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';

/** Renders nothing unless a workout is open. */
export function ResumeWorkoutBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const workout = useWorkoutStore((state) => state.workout);
  if (!workout) return null;
  return (
    <Card style={styles.banner}>
      <IconTile icon={Timer} size={44} />
      <View style={styles.text}>
        <AppText variant="caption" weight="semibold" color="accent">
          {t('workout:open.title')}
        </AppText>
        <AppText weight="semibold">{formatWorkoutTitle(workout)}</AppText>
        <AppText variant="label" color="textSecondary">
          {t('workout:open.setsDone', { count: listRecords(workout).length })}
        </AppText>
      </View>
      <Button label={t('workout:resume')} isCompact onPress={() => navigation.navigate('Workout')} />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', borderColor: colors.accent },
  text: { flexGrow: 1, flexBasis: 96 },
}));
