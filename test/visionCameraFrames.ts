const UPRIGHT_WIDTH = 100;
const UPRIGHT_HEIGHT = 160;
const ROW_PADDING_BYTES = 24;

/** Centre of a red square, as fractions of the upright image. */
export const MARKER_POSITION = { x: 0.3, y: 0.25 };

function rotateCounterclockwise(rows) {
  return rows[0].map((_, index) => rows.map((row) => row[row.length - 1 - index]));
}

/** Returns a VisionCamera frame that shows the red marker on a blue background. */
export function createCameraFrame({
  orientation = 'up',
  pixelFormat = 'rgb-rgba-8-bit',
  isMirrored = false,
  ...overrides
} = {}) {
  let rows = Array.from({ length: UPRIGHT_HEIGHT }, (_, y) =>
    Array.from({ length: UPRIGHT_WIDTH }, (_, x) => x >= 25 && x < 35 && y >= 35 && y < 45),
  );
  const quarterTurnCount = ['up', 'left', 'down', 'right'].indexOf(orientation);
  for (let turn = 0; turn < quarterTurnCount; turn++) rows = rotateCounterclockwise(rows);
  if (isMirrored) rows = rows.map((row) => row.reverse());

  const bytesPerRow = rows[0].length * 4 + ROW_PADDING_BYTES;
  const bytes = new Uint8Array(bytesPerRow * rows.length);
  const redOffset = pixelFormat === 'rgb-bgra-8-bit' ? 2 : 0;
  rows.forEach((row, y) =>
    row.forEach((isMarker, x) => {
      bytes[y * bytesPerRow + x * 4 + (isMarker ? redOffset : 2 - redOffset)] = 255;
    }),
  );
  return {
    width: rows[0].length,
    height: rows.length,
    bytesPerRow,
    orientation,
    pixelFormat,
    isMirrored,
    timestamp: 1,
    getPixelBuffer: () => bytes.buffer,
    dispose: jest.fn(),
    ...overrides,
  };
}

/**
 * Returns the front camera's frame in portrait, labelled as VisionCamera's native frame outputs label it.
 * The sensor's buffer needs a clockwise quarter turn, which iOS reports as `right` and Android as `left`.
 */
export function createFrontCameraFrame(platform, { mirrorMode, enablePhysicalBufferRotation }) {
  const isOutputMirrored = mirrorMode === 'on';
  if (platform === 'ios' && enablePhysicalBufferRotation)
    return { ...createCameraFrame({ isMirrored: isOutputMirrored }), isMirrored: false };

  const frame = createCameraFrame({ orientation: enablePhysicalBufferRotation ? 'up' : 'left' });
  const orientation = platform === 'ios' ? 'right' : frame.orientation;
  return { ...frame, orientation, isMirrored: isOutputMirrored };
}

function runDetector() {
  const centerAnchorIndex = 1960 + 24 * 6;
  const regressions = new Float32Array(2254 * 12);
  const logits = new Float32Array(2254).fill(-10);
  logits[centerAnchorIndex] = 10;
  regressions.set([0, 0, 40, -70], centerAnchorIndex * 12 + 4);
  return [regressions.buffer, logits.buffer];
}

function runLandmarkModel([input]) {
  const tensor = new Float32Array(input);
  const sum = { x: 0, y: 0, count: 0 };
  for (let index = 0; index < 256 * 256; index++) {
    if (tensor[index * 3] < 0.5) continue;
    sum.x += (index % 256) + 0.5;
    sum.y += Math.floor(index / 256) + 0.5;
    sum.count += 1;
  }
  const landmarks = new Float32Array(39 * 5);
  landmarks.set([sum.x / sum.count, sum.y / sum.count], 0);
  landmarks.set([128, 128], 33 * 5);
  landmarks.set([128, 26], 34 * 5);
  return [landmarks, Float32Array.of(1), Float32Array.of(), Float32Array.of(), new Float32Array(39 * 3)].map(
    (output) => output.buffer,
  );
}

/** Returns a model with BlazePose's tensor layout. The detector gives a rotated region; landmark 0 is the marker. */
export function createMarkerModel(url) {
  return { runSync: url.endsWith('detector') ? runDetector : runLandmarkModel };
}
