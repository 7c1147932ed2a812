import type { SceneLayout } from './SyntheticScene';

/** A colour and an SVG path, back to front. The origin is the point of the floor where the athlete stands. */
const ROOM_SHAPES = [
  { name: 'wall', color: '#D9D2C7', path: 'M-400 -500H400V300H-400Z' },
  { name: 'floor', color: '#B98E63', path: 'M-400 -62H400V300H-400Z' },
  {
    name: 'floor seams',
    color: '#AC8158',
    path: 'M-400 -44H400v1H-400ZM-400 -18H400v1.5H-400ZM-400 20H400v2H-400ZM-400 74H400v2H-400Z',
  },
  { name: 'skirting board', color: '#F3EFE8', path: 'M-400 -72H400v10H-400Z' },
  { name: 'window frame', color: '#F7F4EE', path: 'M52 -330h128v172h6v7H46v-7h6Z' },
  {
    name: 'window panes',
    color: '#BBD9E8',
    path: 'M59 -323h54v76H59ZM119 -323h54v76h-54ZM59 -241h54v76H59ZM119 -241h54v76h-54Z',
  },
  { name: 'sunlight', color: '#FFF4DC2E', path: 'M44 -62H176L90 70H-110Z' },
  { name: 'picture frame', color: '#F7F4EE', path: 'M-132 -304h62v78h-62Z' },
  { name: 'picture hills', color: '#7C9A8B', path: 'M-126 -232v-18l16 -20l14 16l8 -8l12 14v16Z' },
  { name: 'picture sun', color: '#DE9A62', path: 'M-98 -284a7 7 0 1 0 14 0a7 7 0 1 0 -14 0Z' },
  {
    name: 'back leaves',
    color: '#4C7559',
    path: 'M122 -84q-34 -22 -30 -62q26 18 30 62ZM122 -84q34 -18 34 -56q-28 14 -34 56Z',
  },
  {
    name: 'front leaves',
    color: '#62916F',
    path: 'M122 -84q-18 -44 2 -84q16 42 -2 84ZM122 -82q-30 -2 -40 -28q28 2 40 28Z',
  },
  { name: 'plant pot', color: '#F3EFE8', path: 'M104 -86h36l-5 36h-26Z' },
  { name: 'mat', color: '#55657A', path: 'M-122 -26H122L146 20H-146Z' },
  { name: 'mat edge', color: '#414E60', path: 'M-146 20H146v3H-146Z' },
];

export function drawRoom(context: CanvasRenderingContext2D, { centerX, floorY }: SceneLayout): void {
  context.save();
  context.translate(centerX, floorY);
  for (const { color, path } of ROOM_SHAPES) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
  context.restore();
}
