import type { PoseFrame } from '../../src/domain/pose/types';
import { SyntheticAthlete, type AthleteOptions } from '../athlete/SyntheticAthlete';

export interface SceneLayout {
  width: number;
  height: number;
  /** Where the athlete stands, in image pixels. */
  centerX: number;
  floorY: number;
  /** The largest size of the athlete's own image within the scene. It clears the screen's controls. */
  maxWidth: number;
  maxHeight: number;
}

export const SCENE_LAYOUTS = {
  portrait: { width: 360, height: 640, centerX: 180, floorY: 448, maxWidth: 280, maxHeight: 440 },
  landscape: { width: 640, height: 360, centerX: 305, floorY: 300, maxWidth: 360, maxHeight: 280 },
} satisfies Record<string, SceneLayout>;

/** Places the synthetic athlete in a room of either orientation. */
export class SyntheticScene {
  readonly frameCount: number;
  private readonly athlete: SyntheticAthlete;
  /** The lowest point of the first pose, as a fraction of the athlete's own image. */
  private readonly floorFraction: number;

  constructor(options: AthleteOptions) {
    this.athlete = new SyntheticAthlete(options);
    this.frameCount = this.athlete.frameCount;
    this.floorFraction = Math.max(...(this.athlete.getFrame(0).pose?.landmarks.map(({ y }) => y) ?? [1]));
  }

  getFrame(index: number, layout: SceneLayout): Omit<PoseFrame, 'timestampMs'> {
    const { pose, imageWidth, imageHeight } = this.athlete.getFrame(index);
    const scale = Math.min(layout.maxWidth / imageWidth, layout.maxHeight / imageHeight);
    return {
      imageWidth: layout.width,
      imageHeight: layout.height,
      pose: pose && {
        ...pose,
        landmarks: pose.landmarks.map(({ x, y, visibility }) => ({
          x: (layout.centerX + (x - 0.5) * imageWidth * scale) / layout.width,
          y: (layout.floorY + (y - this.floorFraction) * imageHeight * scale) / layout.height,
          visibility,
        })),
      },
    };
  }
}
