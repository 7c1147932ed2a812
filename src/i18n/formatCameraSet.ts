import i18next from 'i18next';

import type { Banner } from '../domain/cameraSet/cameraSetView';
import type { CameraSetEvent } from '../domain/cameraSet/types';
import { findFormRule, getExercise, type ExerciseId } from '../domain/exercises/catalogue';
import type { SetRecord } from '../domain/training/session';
import { getRecordCount } from '../domain/workout/workout';
import type { Utterance } from '../services/SpeechQueue';
import { formatNumber } from './format';
import { formatCue } from './formatCue';

const HOLD_ANNOUNCEMENT_INTERVAL_SECONDS = 10;

export function formatPlacement(exerciseId: ExerciseId): string {
  const { view, orientation, framing } = getExercise(exerciseId).placement;
  const uprightSetup = framing === 'upper-body' ? framing : 'standing';
  return i18next.t('cameraSet:placement.instructions', {
    phone: i18next.t(`cameraSet:placement.phone.${orientation === 'landscape' ? 'floor' : uprightSetup}`),
    view: i18next.t(`cameraSet:placement.view.${view}`),
  });
}

/** Returns reps, or seconds for a hold, with the unit written out. */
export function formatSpokenAmount(exerciseId: ExerciseId, count: number): string {
  return getExercise(exerciseId).mode === 'hold'
    ? i18next.t('cameraSet:spokenSeconds', { count })
    : i18next.t('cameraSet:spokenReps', { count });
}

export function formatSpokenResult(record: SetRecord): string {
  const { exerciseId, formScore, cues } = record;
  const rule = cues.length > 0 ? findFormRule(exerciseId, cues[0]) : undefined;
  const amount = formatSpokenAmount(exerciseId, getRecordCount(record));
  const sentences = [
    i18next.t('cameraSet:summary.spokenCount', { amount }),
    formScore !== null && i18next.t('cameraSet:summary.spokenScore', { score: formScore }),
    rule && i18next.t('cameraSet:summary.spokenFix', { cue: formatCue({ kind: 'fault', rule }) }),
  ];
  return sentences.filter(Boolean).join(' ');
}

export function formatBanner(banner: Banner): string {
  switch (banner.kind) {
    case 'fault':
    case 'praise':
    case 'out-of-view':
      return formatCue(banner);
    case 'framing':
      return i18next.t(`cameraSet:framing.${banner.status}`);
    default:
      return i18next.t(`cameraSet:banners.${banner.kind}`);
  }
}

/** Returns null for a silent event. */
export function createEventUtterance(event: CameraSetEvent): Utterance | null {
  const announceBanner = (banner: Banner): Utterance => ({
    kind: 'announcement',
    text: formatBanner(banner),
  });
  switch (event.type) {
    case 'framing':
      return announceBanner({ kind: 'framing', status: event.status });
    case 'countdown':
      return { kind: 'count', text: formatNumber(event.remainingSeconds) };
    case 'start':
      return { kind: 'count', text: i18next.t('cameraSet:go') };
    case 'rep':
      return { kind: 'count', text: formatNumber(event.repCount) };
    case 'hold-tick':
      if (event.holdSeconds % HOLD_ANNOUNCEMENT_INTERVAL_SECONDS !== 0) return null;
      return { kind: 'count', text: i18next.t('cameraSet:spokenSeconds', { count: event.holdSeconds }) };
    case 'cue':
      return { kind: 'cue', text: formatCue(event.cue) };
    case 'hold-state':
      return event.isRunning ? null : { kind: 'cue', text: formatBanner({ kind: 'hold-paused' }) };
    case 'target-reached':
      return announceBanner({ kind: 'target-reached' });
    case 'end-warning':
      return event.isActive ? announceBanner({ kind: 'end-warning' }) : null;
    default:
      return null;
  }
}
