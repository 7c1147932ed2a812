import { create } from 'zustand';

const READING_TIMEOUT_MS = 15_000;
const MIN_BPM = 25;
const MAX_BPM = 250;

interface HeartRate {
  /** Null without a reading in the last `READING_TIMEOUT_MS`. */
  bpm: number | null;
  bpmSum: number;
  readingCount: number;
}

export const useHeartRateStore = create<HeartRate>(() => ({ bpm: null, bpmSum: 0, readingCount: 0 }));

let expiryTimer: ReturnType<typeof setTimeout> | undefined;

/** Ignores an implausible `bpm`, such as the 0 that a watch reports without skin contact. */
export function recordHeartRate(bpm: number): void {
  if (!(bpm >= MIN_BPM && bpm <= MAX_BPM)) return;
  useHeartRateStore.setState(({ bpmSum, readingCount }) => ({
    bpm: Math.round(bpm),
    bpmSum: bpmSum + bpm,
    readingCount: readingCount + 1,
  }));
  clearTimeout(expiryTimer);
  expiryTimer = setTimeout(() => useHeartRateStore.setState({ bpm: null }), READING_TIMEOUT_MS);
}

export function getAverageHeartRate(): number | undefined {
  const { bpmSum, readingCount } = useHeartRateStore.getState();
  return readingCount === 0 ? undefined : Math.round(bpmSum / readingCount);
}

export function resetAverageHeartRate(): void {
  useHeartRateStore.setState({ bpmSum: 0, readingCount: 0 });
}
