import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useVideoActivityStore } from '../../store/setVideoStore';
import { saveWorkout } from '../../store/workoutStore';

/** Once `hasEnded`, saves the workout and shows its summary. With nothing to save, it goes back. */
export function useWorkoutExit(hasEnded: boolean): void {
  const navigation = useNavigation();
  const shouldExit = useIsFocused() && hasEnded;

  useEffect(() => {
    if (!shouldExit) return;
    const sessionId = saveWorkout();
    useVideoActivityStore.setState({ summaryWorkoutId: sessionId });
    navigation.dispatch(
      sessionId ? StackActions.replace('WorkoutSummary', { sessionId }) : StackActions.pop(),
    );
  }, [navigation, shouldExit]);
}
