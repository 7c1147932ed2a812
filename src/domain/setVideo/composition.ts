import { MS_PER_DAY } from '../dates';
import type { SetVideo } from './setVideo';

export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

type LayerContent = { kind: 'title' } | { kind: 'score' | 'count'; value: number };

/** One picture over the video, shown from `startMs` of the video up to `endMs`. */
export interface VideoLayer {
  content: LayerContent;
  bounds: Rectangle;
  startMs: number;
  endMs: number;
}

/** The 9:16 canvas on which layers are laid out, in points. */
export const CANVAS_SIZE = { width: 360, height: 640 };
/** Pixels per point in the exported file. */
export const EXPORT_SCALE = 2;
/** Later than the end of any video. The recorded duration is an estimate, so the last layers use this. */
const OPEN_END_MS = MS_PER_DAY;

/** A landscape recording is centred on the canvas, and the layers fill the space above and below it. */
function getLayerBounds(kind: LayerContent['kind'], isLandscape: boolean): Rectangle {
  if (kind === 'title') return { x: 20, y: isLandscape ? 134 : 36, width: 320, height: 60 };
  const y = isLandscape ? 446 : 508;
  return kind === 'count' ? { x: 20, y, width: 128, height: 96 } : { x: 212, y, width: 128, height: 96 };
}

/** The running count never exceeds a corrected total, and ends on it. */
function listCountSteps({
  countChanges,
  finalCount,
  startMs,
}: SetVideo): { timeMs: number; count: number }[] {
  const correctedChanges = countChanges.map((change, index) => ({
    timeMs: Math.max(0, change.timeMs - startMs),
    count: index === countChanges.length - 1 ? finalCount : Math.min(change.count, finalCount),
  }));
  return [{ timeMs: 0, count: 0 }, ...correctedChanges].filter(
    (step, index, steps) => index === 0 || step.count !== steps[index - 1].count,
  );
}

export function createVideoLayers(video: SetVideo): VideoLayer[] {
  const createLayer = (content: LayerContent, startMs = 0, endMs = OPEN_END_MS): VideoLayer => ({
    content,
    bounds: getLayerBounds(content.kind, video.isLandscape),
    startMs,
    endMs,
  });
  const steps = listCountSteps(video).filter((step) => step.timeMs <= video.durationMs);
  return [
    createLayer({ kind: 'title' }),
    ...(video.formScore === null ? [] : [createLayer({ kind: 'score', value: video.formScore })]),
    ...steps.map(({ count, timeMs }, index) =>
      createLayer({ kind: 'count', value: count }, timeMs, steps.at(index + 1)?.timeMs),
    ),
  ];
}

export function scaleRectangle({ x, y, width, height }: Rectangle, scale: number): Rectangle {
  return { x: x * scale, y: y * scale, width: width * scale, height: height * scale };
}
