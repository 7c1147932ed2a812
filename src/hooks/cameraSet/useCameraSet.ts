import i18next from 'i18next';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Exercise } from '../../domain/exercises/catalogue';
import type { PoseFrame } from '../../domain/pose/types';
import { SetTracker } from '../../domain/tracking/SetTracker';
import type { Cue, LiveState, SetEvent, SetResult } from '../../domain/tracking/types';
import { formatNumber } from '../../i18n/format';
import { formatCue } from '../../i18n/formatCue';
import { useServices } from '../../services/ServicesContext';
import { useSettingsStore } from '../../store/settingsStore';

const COUNTDOWN_SECONDS = 3;
const CUE_DISPLAY_MS = 3500;
const HOLD_ANNOUNCEMENT_SECONDS = 10;

export type OverlayFrame = Pick<LiveState, 'landmarks'> & Pick<PoseFrame, 'imageWidth' | 'imageHeight'>;

interface CameraSet {
  /** Null until the first frame, and 0 once the set runs. */
  countdownSeconds: number | null;
  /** Reps, or whole seconds for a hold. */
  count: number;
  cue: Cue | null;
  overlayFrame: SharedValue<OverlayFrame | null>;
  handlePoseFrame(frame: PoseFrame): void;
  getResult(): SetResult;
}

export function useCameraSet(exercise: Exercise): CameraSet {
  const { speech, haptics } = useServices();
  const [tracker] = useState(() => new SetTracker(exercise));
  const [countdownSeconds, setCountdownSeconds] = useState<number | null>(null);
  const [count, setCount] = useState(0);
  const [cue, setCue] = useState<Cue | null>(null);
  const overlayFrame = useSharedValue<OverlayFrame | null>(null);
  const countdown = useRef<{ startMs: number; remainingSeconds: number } | null>(null);

  useEffect(() => () => speech.stopSpeaking(), [speech]);
  useEffect(() => {
    const timer = setTimeout(() => setCue(null), CUE_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [cue]);

  const handleEvent = useCallback(
    (event: SetEvent): string[] => {
      if (event.type === 'rep') {
        setCount(event.repCount);
        haptics.playRepTick();
        return [formatNumber(event.repCount)];
      }
      if (event.type === 'cue') {
        setCue(event.cue);
        return [formatCue(event.cue)];
      }
      if (event.type !== 'hold-tick') return [];
      setCount(event.holdSeconds);
      return event.holdSeconds % HOLD_ANNOUNCEMENT_SECONDS === 0
        ? [i18next.t('cameraSet:spokenSeconds', { count: event.holdSeconds })]
        : [];
    },
    [haptics],
  );

  const advanceCountdown = useCallback((timestampMs: number): string[] => {
    const startMs = countdown.current?.startMs ?? timestampMs;
    const remainingSeconds = Math.max(0, Math.ceil(COUNTDOWN_SECONDS - (timestampMs - startMs) / 1000));
    if (remainingSeconds === countdown.current?.remainingSeconds) return [];
    countdown.current = { startMs, remainingSeconds };
    setCountdownSeconds(remainingSeconds);
    return [remainingSeconds > 0 ? formatNumber(remainingSeconds) : i18next.t('cameraSet:go')];
  }, []);

  const handlePoseFrame = useCallback(
    (frame: PoseFrame) => {
      const isRunning = countdown.current?.remainingSeconds === 0;
      const phrases = isRunning
        ? tracker.processFrame(frame).flatMap(handleEvent)
        : advanceCountdown(frame.timestampMs);
      if (phrases.length > 0 && useSettingsStore.getState().voice)
        speech.speakText(phrases.join('. '), i18next.language);
      const landmarks = isRunning ? tracker.getLiveState().landmarks : (frame.pose?.landmarks ?? null);
      overlayFrame.set({ landmarks, imageWidth: frame.imageWidth, imageHeight: frame.imageHeight });
    },
    [advanceCountdown, handleEvent, overlayFrame, speech, tracker],
  );

  return {
    countdownSeconds,
    count,
    cue,
    overlayFrame,
    handlePoseFrame,
    getResult: () => tracker.getResult(),
  };
}
