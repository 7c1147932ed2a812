export function useWorkoutEffects(): void {}
