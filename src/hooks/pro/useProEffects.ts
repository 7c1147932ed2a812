export function useProEffects(): void {}
