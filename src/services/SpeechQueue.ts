import type { AudioFocus, Speech } from './feedback';

export interface Utterance {
  kind: 'count' | 'cue' | 'announcement';
  text: string;
}

interface QueuedUtterance extends Utterance {
  language: string;
  expiresAtMs: number;
}

/** An utterance that cannot start within this time is dropped. */
const MAX_DELAY_MS = { count: 700, cue: 2500, announcement: Infinity };
/** Music stays low for this long after speech, so that it does not pump between consecutive reps. */
const RESTORE_DELAY_MS = 2500;
/** Bounds the wait for a speech engine that never reports the end of an utterance. */
const UTTERANCE_TIMEOUT_MS = 20_000;

/** Audio is unavailable during a call, for example. The screen shows everything that speech says. */
function ignoreAudioError(): void {}

/** Speaks one utterance at a time, keeps at most one of each kind waiting, and ducks music meanwhile. */
export class SpeechQueue {
  private waiting: QueuedUtterance[] = [];
  private current: QueuedUtterance | null = null;
  private isDucked = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  /** Runs native audio calls in order. */
  private audioOperations = Promise.resolve();

  constructor(
    private readonly speech: Speech,
    private readonly audioFocus: AudioFocus,
  ) {}

  enqueueUtterance(utterance: Utterance, language: string): void {
    const { kind } = utterance;
    this.waiting = [
      ...this.waiting.filter((other) => other.kind !== kind),
      { ...utterance, language, expiresAtMs: Date.now() + MAX_DELAY_MS[kind] },
    ];
    if (kind === 'count' && this.current?.kind === 'count') this.stopCurrentUtterance();
    if (!this.current) this.speakNextUtterance();
  }

  /** Drops all speech. Music stays low, because more is about to follow. */
  clearQueue(): void {
    this.waiting = [];
    if (!this.current) return;
    this.stopCurrentUtterance();
    this.speakNextUtterance();
  }

  /** Drops all speech and restores music at once. */
  stopSpeaking(): void {
    this.clearQueue();
    this.restoreOtherAudio();
  }

  private runAudioOperation(operation: () => Promise<void> | void): void {
    this.audioOperations = this.audioOperations.then(operation).catch(ignoreAudioError);
  }

  private stopCurrentUtterance(): void {
    this.current = null;
    this.runAudioOperation(() => this.speech.stopSpeaking());
  }

  private restoreOtherAudio(): void {
    clearTimeout(this.timer);
    if (this.isDucked) this.runAudioOperation(() => this.audioFocus.restoreOtherAudio());
    this.isDucked = false;
  }

  private speakNextUtterance(): void {
    clearTimeout(this.timer);
    this.waiting = this.waiting.filter(({ expiresAtMs }) => expiresAtMs >= Date.now());
    const utterance = this.waiting.shift() ?? null;
    this.current = utterance;
    if (!utterance) {
      this.timer = setTimeout(() => this.restoreOtherAudio(), RESTORE_DELAY_MS);
      return;
    }

    const handleEnd = (): void => {
      if (this.current === utterance) this.speakNextUtterance();
    };
    this.timer = setTimeout(handleEnd, UTTERANCE_TIMEOUT_MS);
    if (!this.isDucked) this.runAudioOperation(() => this.audioFocus.duckOtherAudio());
    this.isDucked = true;
    this.runAudioOperation(() => {
      if (this.current !== utterance) return;
      this.speech.speakText(utterance.text, utterance.language).then(handleEnd, handleEnd);
    });
  }
}
