import type { SceneLayout } from './SyntheticScene';

/** A colour and an SVG path, back to front. The origin is the point of the floor where the athlete stands. */
const ROOM_SHAPES = [
  { name: 'wall', color: '#2C394B', path: 'M-400 -500H400V300H-400Z' },
  { name: 'floor', color: '#5A4334', path: 'M-400 -62H400V300H-400Z' },
  {
    name: 'floor seams',
    color: '#4E392C',
    path: 'M-400 -44H400v1H-400ZM-400 -18H400v1.5H-400ZM-400 20H400v2H-400ZM-400 74H400v2H-400Z',
  },
  { name: 'skirting board', color: '#222C3B', path: 'M-400 -72H400v10H-400Z' },
  { name: 'upper sky', color: '#3F5F8C', path: 'M-196 -296h120v150h-120Z' },
  { name: 'middle sky', color: '#6E77A0', path: 'M-196 -226h120v80h-120Z' },
  { name: 'lower sky', color: '#D9967F', path: 'M-196 -196h120v50h-120Z' },
  {
    name: 'skyline',
    color: '#2A3550',
    path: 'M-196 -146v-28h18v-14h16v22h14v-38h18v28h14v-12h20v20h20v22Z',
  },
  {
    name: 'window frame',
    color: '#1B2330',
    path: 'M-201 -301h130v154h5v7h-140v-7h5ZM-196 -296v68h58v-68ZM-134 -296v68h58v-68ZM-196 -224v77h58v-77ZM-134 -224v77h58v-77Z',
  },
  {
    name: 'back leaves',
    color: '#2E5A49',
    path: 'M-118 -84q-34 -22 -30 -62q26 18 30 62ZM-118 -84q34 -18 34 -56q-28 14 -34 56Z',
  },
  {
    name: 'front leaves',
    color: '#3F7A5F',
    path: 'M-118 -84q-18 -44 2 -84q16 42 -2 84ZM-118 -82q30 -2 40 -28q-28 2 -40 28Z',
  },
  { name: 'plant pot', color: '#8793A3', path: 'M-136 -86h36l-5 34h-26Z' },
  { name: 'lamp stand', color: '#151B25', path: 'M96 -236h3V-58h15v4H81v-4h15Z' },
  { name: 'lamp shade', color: '#FFE2B5', path: 'M83 -274h29l9 40H74Z' },
  { name: 'mat', color: '#27505C', path: 'M-140 -34H140L172 18H-172Z' },
  { name: 'mat edge', color: '#1A3942', path: 'M-172 18H172v3H-172Z' },
];

const LAMP_LIGHT = { x: 97, y: -250, radius: 260 };

export function drawRoom(context: CanvasRenderingContext2D, { centerX, floorY }: SceneLayout): void {
  context.save();
  context.translate(centerX, floorY);
  for (const { color, path } of ROOM_SHAPES) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }

  const { x, y, radius } = LAMP_LIGHT;
  const gradient = context.createRadialGradient(x, y, 0, x, y, radius);
  gradient.addColorStop(0, '#FFC98A70');
  gradient.addColorStop(0.35, '#FFC98A28');
  gradient.addColorStop(1, '#FFC98A00');
  context.fillStyle = gradient;
  context.fillRect(x - radius, y - radius, 2 * radius, 2 * radius);
  context.restore();
}
