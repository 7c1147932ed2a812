import type { FloorStyle } from '../../../src/components/demonstration/scene/floor';
import type { Viewpoint } from '../../../src/components/demonstration/viewpoint';
import type { ExerciseId } from '../../../src/domain/exercises/catalogue';
import type { FaultId } from '../../../src/domain/exercises/faults';

/** One picture of a demonstration. */
export interface Shot {
  exerciseId: ExerciseId;
  faultId?: FaultId;
  /** 0 to 1 through the loop. The default is the demonstration's poster frame. */
  progress?: number;
  /** Overrides the demonstration's default camera. */
  viewpoint?: Partial<Viewpoint>;
  /**
   * What fills the picture: the whole movement, as in the app; this frame's figure and props; its
   * figure alone; or its figure from the hips up.
   */
  framing: 'movement' | 'frame' | 'figure' | 'upper-body';
  floorStyle: FloorStyle;
  width: number;
  height: number;
}

declare global {
  /** Defined in the browser by page.ts. Returns a PNG as a data URL. */
  var drawShot: (shot: Shot) => Promise<string>;
}
