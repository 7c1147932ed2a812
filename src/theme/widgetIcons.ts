import type { WidgetIconName } from '../services/widgets';

/** Filled shapes in a 24 × 24 view box, for widgets, which cannot render React components. */
const ICON_PATHS: Record<WidgetIconName, string> = {
  flame: 'M12 2q1 4.5 4.5 7.2T20 15a8 8 0 0 1-16 0q0-2 1.5-4a2.7 2.7 0 0 0 5.3 0C10.8 9 9 8 9 6q0-2 3-4z',
  play: 'M5 5a2 2 0 0 1 3-1.7l12 7a2 2 0 0 1 0 3.4l-12 7A2 2 0 0 1 5 19z',
  check: 'M2 13l2.8-2.8L9 14.4 19.2 4.2 22 7 9 20z',
  moon: 'M22 13A10 10 0 1 1 11 2a8 8 0 0 0 11 11z',
};

export function createIconSvg(name: WidgetIconName, color: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path fill="${color}" d="${ICON_PATHS[name]}"/></svg>`;
}
