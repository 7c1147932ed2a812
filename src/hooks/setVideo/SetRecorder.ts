import type { CameraSetController } from '../../domain/cameraSet/CameraSetController';
import type { SetVideo } from '../../domain/setVideo/setVideo';
import type { SetRecord } from '../../domain/training/session';
import { getRecordCount } from '../../domain/workout/workout';
import type { VideoRecorder } from '../../services/camera';
import type { VideoFiles } from '../../services/setVideo';
import { createId } from '../../store/createId';
import { useSettingsStore } from '../../store/settingsStore';
import { addSetVideo, enqueueExport, useVideoActivityStore } from '../../store/setVideoStore';

type Clip = Pick<SetVideo, 'fileName' | 'startMs' | 'durationMs' | 'isLandscape'>;

/** Records one set. A recording failure never reaches the set: it only leaves it without a video. */
export class SetRecorder {
  private recorder: VideoRecorder | null = null;
  private pendingClip: Promise<Clip | null> | null = null;
  private stopController = new AbortController();

  constructor(
    private readonly controller: CameraSetController,
    private readonly videoFiles: VideoFiles,
    private readonly onRecordingChange: (isRecording: boolean) => void,
  ) {}

  readonly attachRecorder = (recorder: VideoRecorder | null): void => {
    this.recorder = recorder;
  };

  /** Replaces any earlier recording of this set. */
  startRecording(): void {
    void this.discardRecording();
    this.stopController = new AbortController();
    this.pendingClip = this.recorder && this.recordClip(this.recorder, this.stopController.signal);
  }

  /** Call before the camera unmounts: iOS can fail a recording whose capture session stops first. */
  stopRecording(): void {
    this.stopController.abort();
  }

  async discardRecording(): Promise<void> {
    const clip = await this.takeClip();
    if (clip) this.videoFiles.deleteFile(clip.fileName);
  }

  /** Makes the recording the temporary video of `record`, and saves it if auto-save is on. */
  async keepRecording(record: SetRecord, workoutId: string): Promise<void> {
    const { id, exerciseId, formScore } = record;
    const { countChanges } = this.controller;
    const finalCount = getRecordCount(record);
    useVideoActivityStore.setState({ finalizingId: id });
    const clip = await this.takeClip();
    if (clip)
      addSetVideo({
        ...clip,
        id,
        workoutId,
        exerciseId,
        formScore,
        countChanges,
        finalCount,
        isSaved: false,
      });
    if (clip && finalCount > 0 && useSettingsStore.getState().autoSaveVideo) enqueueExport(id);
    useVideoActivityStore.setState({ finalizingId: null });
  }

  private takeClip(): Promise<Clip | null> | null {
    const { pendingClip } = this;
    this.stopRecording();
    this.pendingClip = null;
    return pendingClip;
  }

  private async recordClip(recorder: VideoRecorder, stopSignal: AbortSignal): Promise<Clip | null> {
    const fileName = `${createId()}.mp4`;
    try {
      const recording = await recorder.startRecording(fileName);
      const { elapsedMs: startMs, isLandscape } = this.controller;
      this.onRecordingChange(true);
      if (stopSignal.aborted) recording.stopRecording();
      else stopSignal.addEventListener('abort', () => recording.stopRecording());
      await recording.completion;
      return { fileName, startMs, durationMs: this.controller.elapsedMs - startMs, isLandscape };
    } catch {
      this.videoFiles.deleteFile(fileName);
      return null;
    } finally {
      this.onRecordingChange(false);
    }
  }
}
