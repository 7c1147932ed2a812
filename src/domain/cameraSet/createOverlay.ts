import { calculateSum } from '../math';
import {
  BODY_SIDES,
  JOINT_LANDMARKS,
  LANDMARK_INDEX,
  type JointName,
  type LandmarkName,
} from '../pose/landmarks';
import type { BodySide, ImageLandmark, Vector2 } from '../pose/types';
import { MIN_VISIBILITY } from '../tracking/bodyFrame';
import {
  createArcLines,
  measureDirection,
  measureDistance,
  subtractCircle,
  type Circle,
  type Line,
} from './overlayGeometry';

/** A view of `width` × `height` points that shows the image centre-cropped. */
export interface Preview {
  width: number;
  height: number;
  imageWidth: number;
  imageHeight: number;
  isMirrored: boolean;
}

export interface OverlayMarks {
  angle?: { joint: JointName; side: BodySide };
  /** Both sides are marked when `side` is absent. */
  fault?: { landmark: LandmarkName; side?: BodySide };
}

/** The landmarks of the frame that was `ageMs` before the current one. */
interface PreviousPose {
  landmarks: ImageLandmark[];
  ageMs: number;
}

/** In preview points. A joint is a line of zero length, which a round cap draws as a dot. */
export interface Overlay {
  bones: Line[];
  joints: Line[];
  angleArc: Line[];
  faultRings: Line[];
  angleLabelCenter: Vector2 | null;
}

const FACE_LANDMARK_COUNT = 11;
/** The face's radius is at least this fraction of the torso, because its landmarks overlap in profile. */
const MIN_FACE_TO_TORSO_RATIO = 0.22;
const FACE_RADIUS_SCALE = 1.3;
/** The preview is ahead of the landmarks by the inference time, so the face is extrapolated to these times. */
const FACE_PREDICTION_TIMES_MS = [60, 120];
/** Half of the widest stroke. */
const STROKE_CLEARANCE = 8;
const ARC_RADIUS = 34;
const FAULT_RING_RADIUS = 22;
const LABEL_DISTANCE = 78;
const LABEL_VERTICAL_DISTANCE = 56;
/** Half of the label's diagonal. */
const LABEL_CLEARANCE = 42;

const { wrist, elbow, shoulder, hip, knee, ankle } = LANDMARK_INDEX;
const JOINT_CHAIN = [wrist, elbow, shoulder, hip, knee, ankle];
const JOINT_INDICES = JOINT_CHAIN.flatMap(({ left, right }) => [left, right]);
const BONE_INDICES = [
  [shoulder.left, shoulder.right],
  [hip.left, hip.right],
  ...BODY_SIDES.flatMap((side) =>
    JOINT_CHAIN.slice(1).map((joint, index) => [JOINT_CHAIN[index][side], joint[side]]),
  ),
];

export function projectLandmark({ x, y, visibility }: ImageLandmark, preview: Preview): ImageLandmark {
  const { width, height, imageWidth, imageHeight, isMirrored } = preview;
  const scale = Math.max(width / imageWidth, height / imageHeight);
  return {
    x: width / 2 + (isMirrored ? 0.5 - x : x - 0.5) * imageWidth * scale,
    y: height / 2 + (y - 0.5) * imageHeight * scale,
    visibility,
  };
}

function isDrawable({ x, y, visibility }: ImageLandmark): boolean {
  return visibility >= MIN_VISIBILITY && Number.isFinite(x + y);
}

function findFace(points: ImageLandmark[]): Circle {
  const facePoints = points.slice(0, FACE_LANDMARK_COUNT);
  const center = {
    x: calculateSum(facePoints.map(({ x }) => x)) / FACE_LANDMARK_COUNT,
    y: calculateSum(facePoints.map(({ y }) => y)) / FACE_LANDMARK_COUNT,
  };
  const radius = Math.max(
    ...facePoints.map((point) => FACE_RADIUS_SCALE * measureDistance(point, center)),
    MIN_FACE_TO_TORSO_RATIO * measureDistance(points[shoulder.left], points[hip.left]),
  );
  return { ...center, radius: radius + STROKE_CLEARANCE };
}

/** Returns the face, and where its velocity takes it before the overlay is drawn. */
function listFaceAreas(points: ImageLandmark[], preview: Preview, previous?: PreviousPose): Circle[] {
  const face = findFace(points);
  if (!previous || previous.ageMs <= 0) return [face];
  const previousFace = findFace(previous.landmarks.map((landmark) => projectLandmark(landmark, preview)));
  const predictions = FACE_PREDICTION_TIMES_MS.map((timeMs) => ({
    x: face.x + ((face.x - previousFace.x) * timeMs) / previous.ageMs,
    y: face.y + ((face.y - previousFace.y) * timeMs) / previous.ageMs,
    radius: face.radius,
  }));
  return [face, ...predictions];
}

function createAngleArc([start, vertex, end]: Vector2[]): Line[] {
  const startRadians = measureDirection(vertex, start);
  const difference = measureDirection(vertex, end) - startRadians;
  const sweepRadians = Math.atan2(Math.sin(difference), Math.cos(difference));
  return createArcLines({ ...vertex, radius: ARC_RADIUS }, startRadians, sweepRadians);
}

function measureExtent(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

/**
 * Returns positions for the label, best first: beside the joint of an upright body, and above the trunk of a
 * horizontal one. They do not follow the limb, whose outside changes sides when the joint is nearly straight.
 */
function listLabelCenters(
  points: Vector2[],
  vertex: Vector2,
  side: BodySide,
  isMirrored: boolean,
): Vector2[] {
  const bodyPoints = [shoulder, hip, knee, ankle].map((landmark) => points[landmark[side]]);
  const [shoulderPoint, hipPoint] = bodyPoints;
  if (measureExtent(bodyPoints.map(({ x }) => x)) < measureExtent(bodyPoints.map(({ y }) => y))) {
    const left = { x: Math.min(vertex.x, hipPoint.x) - LABEL_DISTANCE, y: vertex.y };
    const right = { x: Math.max(vertex.x, hipPoint.x) + LABEL_DISTANCE, y: vertex.y };
    return (side === 'left') === isMirrored ? [left, right] : [right, left];
  }
  const top = Math.min(vertex.y, hipPoint.y, (shoulderPoint.y + hipPoint.y) / 2);
  return [
    { x: (vertex.x + hipPoint.x) / 2, y: top - LABEL_VERTICAL_DISTANCE },
    { x: vertex.x, y: vertex.y + LABEL_VERTICAL_DISTANCE },
  ];
}

function isLabelClear(center: Vector2, faceAreas: Circle[], { width }: Preview): boolean {
  const isOnScreen = center.x >= LABEL_CLEARANCE && center.x <= width - LABEL_CLEARANCE;
  return (
    isOnScreen && faceAreas.every((face) => measureDistance(center, face) > face.radius + LABEL_CLEARANCE)
  );
}

/** Returns the shapes to draw over the body. None of them touches the face. */
export function createOverlay(
  landmarks: ImageLandmark[],
  preview: Preview,
  { angle, fault }: OverlayMarks,
  previous?: PreviousPose,
): Overlay {
  const points = landmarks.map((landmark) => projectLandmark(landmark, preview));
  const faceAreas = listFaceAreas(points, preview, previous);
  const clipLines = (lines: Line[]): Line[] =>
    faceAreas.reduce((parts, face) => parts.flatMap((part) => subtractCircle(part, face)), lines);
  const connectPoints = (indexPairs: number[][]): Line[] =>
    indexPairs
      .filter((indices) => indices.every((index) => isDrawable(points[index])))
      .map(([startIndex, endIndex]) => [points[startIndex], points[endIndex]]);

  const anglePoints = angle
    ? JOINT_LANDMARKS[angle.joint].map((name) => points[LANDMARK_INDEX[name][angle.side]])
    : [];
  const hasAngle = angle && anglePoints.every(isDrawable);
  const labelCenters = hasAngle
    ? listLabelCenters(points, anglePoints[1], angle.side, preview.isMirrored)
    : [];
  const faultSides = fault?.side ? [fault.side] : BODY_SIDES;
  const faultPoints = fault ? faultSides.map((side) => points[LANDMARK_INDEX[fault.landmark][side]]) : [];

  return {
    bones: clipLines(connectPoints(BONE_INDICES)),
    joints: clipLines(connectPoints(JOINT_INDICES.map((index) => [index, index]))),
    angleArc: hasAngle ? clipLines(createAngleArc(anglePoints)) : [],
    faultRings: clipLines(
      faultPoints
        .filter(isDrawable)
        .flatMap((point) => createArcLines({ ...point, radius: FAULT_RING_RADIUS }, 0, 2 * Math.PI)),
    ),
    angleLabelCenter: labelCenters.find((center) => isLabelClear(center, faceAreas, preview)) ?? null,
  };
}
