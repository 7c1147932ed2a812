/** Returns "x,y" at `radius` from the origin, `turnFraction` of a turn clockwise from the top. */
export function formatPolarPoint(radius: number, turnFraction: number): string {
  const angle = turnFraction * 2 * Math.PI;
  return `${(radius * Math.sin(angle)).toFixed(2)},${(-radius * Math.cos(angle)).toFixed(2)}`;
}
