export function getScoreColorName(formScore: number): 'success' | 'warning' | 'error' {
  if (formScore >= 85) return 'success';
  return formScore >= 65 ? 'warning' : 'error';
}
