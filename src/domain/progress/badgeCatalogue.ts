export const BADGE_TIERS = ['bronze', 'silver', 'gold'] as const;
export type BadgeTier = (typeof BADGE_TIERS)[number];

/** Every target can be reached without Pro. */
const DEFINITIONS = [
  { id: 'first-step', metric: 'sessionCount', tier: 'bronze', target: 1 },
  { id: 'regular', metric: 'sessionCount', tier: 'silver', target: 25 },
  { id: 'centurion', metric: 'sessionCount', tier: 'gold', target: 100 },
  { id: 'spark', metric: 'bestStreak', tier: 'bronze', target: 3 },
  { id: 'on-fire', metric: 'bestStreak', tier: 'silver', target: 7 },
  { id: 'unstoppable', metric: 'bestStreak', tier: 'gold', target: 30 },
  { id: 'clean-set', metric: 'highScoreSetCount', tier: 'bronze', target: 1 },
  { id: 'technician', metric: 'highScoreSetCount', tier: 'silver', target: 100 },
  { id: 'flawless', metric: 'highScoreSetCount', tier: 'gold', target: 1000 },
  { id: 'warmed-up', metric: 'repCount', tier: 'bronze', target: 250 },
  { id: 'rep-machine', metric: 'repCount', tier: 'silver', target: 5000 },
  { id: 'endless', metric: 'repCount', tier: 'gold', target: 50_000 },
  { id: 'new-best', metric: 'improvedRecordCount', tier: 'bronze', target: 1 },
  { id: 'climber', metric: 'improvedRecordCount', tier: 'silver', target: 50 },
  { id: 'champion', metric: 'improvedRecordCount', tier: 'gold', target: 250 },
  { id: 'steady', metric: 'longestHoldSeconds', tier: 'bronze', target: 30 },
  { id: 'statue', metric: 'longestHoldSeconds', tier: 'silver', target: 90 },
  { id: 'mountain', metric: 'longestHoldSeconds', tier: 'gold', target: 180 },
  { id: 'lifter', metric: 'volumeKg', tier: 'bronze', target: 1000 },
  { id: 'heavy-hauler', metric: 'volumeKg', tier: 'silver', target: 50_000 },
  { id: 'iron-forged', metric: 'volumeKg', tier: 'gold', target: 500_000 },
  { id: 'curious', metric: 'exerciseCount', tier: 'bronze', target: 5 },
  { id: 'explorer', metric: 'exerciseCount', tier: 'silver', target: 12 },
  { id: 'all-rounder', metric: 'exerciseCount', tier: 'gold', target: 20 },
  { id: 'day-one', metric: 'programDayCount', tier: 'bronze', target: 1 },
  { id: 'on-track', metric: 'programDayCount', tier: 'silver', target: 12 },
  { id: 'graduate', metric: 'programDayCount', tier: 'gold', target: 50 },
  { id: 'weekend-start', metric: 'weekendSessionCount', tier: 'bronze', target: 1 },
  { id: 'weekender', metric: 'weekendSessionCount', tier: 'silver', target: 15 },
  { id: 'weekend-legend', metric: 'weekendSessionCount', tier: 'gold', target: 75 },
] as const;

export type BadgeId = (typeof DEFINITIONS)[number]['id'];
export type BadgeMetric = (typeof DEFINITIONS)[number]['metric'];

export interface BadgeDefinition {
  id: BadgeId;
  metric: BadgeMetric;
  tier: BadgeTier;
  /** The metric value that earns the badge. */
  target: number;
}

export const BADGES: readonly BadgeDefinition[] = DEFINITIONS;
