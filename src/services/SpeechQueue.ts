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
/** Other audio stays ducked this long after speech, so that its volume is constant between reps. */
const RESTORE_DELAY_MS = 2500;
/** Bounds the wait for a speech engine that never reports the end of an utterance. */
const UTTERANCE_TIMEOUT_MS = 20_000;

/** Audio is unavailable during a call, for example. The screen shows everything that speech says. */
function ignoreAudioError(): void {}

/** Speaks one utterance at a time, keeps at most one of each kind waiting, and ducks music meanwhile. */
export class SpeechQueue {
  private pendingUtterances: QueuedUtterance[] = [];
  private currentUtterance: QueuedUtterance | null = null;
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
    this.pendingUtterances = [
      ...this.pendingUtterances.filter((other) => other.kind !== kind),
      { ...utterance, language, expiresAtMs: Date.now() + MAX_DELAY_MS[kind] },
    ];
    if (kind === 'count' && this.currentUtterance?.kind === 'count') this.stopCurrentUtterance();
    if (!this.currentUtterance) this.speakNextUtterance();
  }

  /** Drops every utterance, and leaves other audio ducked for the next one. */
  clearQueue(): void {
    this.pendingUtterances = [];
    if (!this.currentUtterance) return;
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
    this.currentUtterance = null;
    this.runAudioOperation(() => this.speech.stopSpeaking());
  }

  private restoreOtherAudio(): void {
    clearTimeout(this.timer);
    if (this.isDucked) this.runAudioOperation(() => this.audioFocus.restoreOtherAudio());
    this.isDucked = false;
  }

  private speakNextUtterance(): void {
    clearTimeout(this.timer);
    this.pendingUtterances = this.pendingUtterances.filter(({ expiresAtMs }) => expiresAtMs >= Date.now());
    const utterance = this.pendingUtterances.shift() ?? null;
    this.currentUtterance = utterance;
    if (!utterance) {
      this.timer = setTimeout(() => this.restoreOtherAudio(), RESTORE_DELAY_MS);
      return;
    }

    const handleEnd = (): void => {
      if (this.currentUtterance === utterance) this.speakNextUtterance();
    };
    this.timer = setTimeout(handleEnd, UTTERANCE_TIMEOUT_MS);
    if (!this.isDucked) this.runAudioOperation(() => this.audioFocus.duckOtherAudio());
    this.isDucked = true;
    this.runAudioOperation(() => {
      if (this.currentUtterance !== utterance) return;
      this.speech.speakText(utterance.text, utterance.language).then(handleEnd, handleEnd);
    });
  }
}
