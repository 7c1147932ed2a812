export function HistoryControls(): null {
  return null;
}
