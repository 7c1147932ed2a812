import { loadPoseModels, type ModelOptions, type PoseModels } from './poseModels';

/** Keeps the loaded models, and what is known to work on this phone, from one set to the next. */
export class PoseModelCache {
  private options: ModelOptions = { variant: 'full', usesDelegate: true };
  private pendingModels: Promise<PoseModels> | null = null;

  getModels(): Promise<PoseModels> {
    this.pendingModels ??= loadPoseModels(this.options).catch((error: Error) => {
      this.pendingModels = null;
      throw error;
    });
    return this.pendingModels;
  }

  changeOptions(options: ModelOptions): void {
    if (options.variant === this.options.variant && options.usesDelegate === this.options.usesDelegate)
      return;
    this.options = options;
    this.pendingModels = null;
  }
}
