interface ChallengeProgress {
  isJoined: boolean;
  /** Null while the user is hidden. */
  progress: number | null;
  target: number;
}

export function isChallengeCompleted({ isJoined, progress, target }: ChallengeProgress): boolean {
  return isJoined && progress !== null && progress >= target;
}
