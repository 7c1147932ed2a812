/** Formcue's mark, a joint with its angle arc, in a 100 × 100 view box. */
export const LOGO = {
  limbsPath: 'M62 18 L22 76 L86 76',
  limbsWidth: 9,
  arcPath: 'M59.3 44.2 A49 49 0 0 1 69.3 63.3',
  arcWidth: 8,
  joint: { cx: 22, cy: 76, r: 11 },
};
