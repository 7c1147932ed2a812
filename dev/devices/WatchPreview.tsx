import Heart from 'lucide-react-native/icons/heart';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import nativeStrings from '../../src/i18n/locales/en/native.json';
import type { WorkoutStatus } from '../../src/services/workoutStatus';
import type { FakeWatch } from './FakeWatch';
import { PreviewMeter } from './PreviewMeter';
import { DARK_COLORS, PreviewText } from './PreviewText';
import { useStatusDisplay } from './useStatusDisplay';

const { accent, error, textPrimary } = DARK_COLORS;

function WorkoutFace({ status, bpm }: { status: WorkoutStatus; bpm: number | null }): ReactElement {
  const { value, progress, rest } = useStatusDisplay(status);
  const { title, subtitle } = rest ?? status;
  return (
    <>
      <PreviewText size={17} color={accent} isBold>
        {title}
      </PreviewText>
      <PreviewText size={13}>{subtitle}</PreviewText>
      <PreviewText size={64} color={textPrimary} isBold>
        {value}
      </PreviewText>
      <PreviewText size={13}>{rest ? status.subtitle : status.countLabel}</PreviewText>
      <View style={styles.footer}>
        {progress !== undefined && <PreviewMeter fraction={progress} colors={DARK_COLORS} />}
        <View style={[styles.heartRate, bpm === null && styles.hidden]}>
          <Heart size={15} color={error} fill={error} />
          <PreviewText size={17} color={textPrimary} isBold>
            {bpm}
          </PreviewText>
        </View>
      </View>
    </>
  );
}

/** A drawing of targets/watch/ContentView.swift. */
export function WatchPreview({ watch }: { watch: FakeWatch }): ReactElement {
  const { receivedState, bpm } = useStore(watch.store);
  return (
    <View style={styles.screen}>
      {receivedState?.status ? (
        <WorkoutFace status={receivedState.status} bpm={bpm} />
      ) : (
        <View style={styles.idle}>
          <Smartphone size={36} color={accent} />
          <PreviewText size={17} color={textPrimary} isBold>
            {nativeStrings.watch.idle_title}
          </PreviewText>
          <PreviewText size={13} numberOfLines={2} style={styles.centered}>
            {nativeStrings.watch.idle_message}
          </PreviewText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    width: 204,
    height: 240,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    padding: 12,
    borderWidth: 6,
    borderRadius: 52,
    borderColor: '#3A414B',
    backgroundColor: 'black',
  },
  footer: { alignSelf: 'stretch', alignItems: 'center', gap: 10, marginTop: 10, marginHorizontal: 8 },
  heartRate: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  hidden: { opacity: 0 },
  idle: { alignItems: 'center', gap: 8 },
  centered: { textAlign: 'center' },
});
