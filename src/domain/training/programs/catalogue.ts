import { bodyweightStrength } from './definitions/bodyweightStrength';
import { cardioKickstart } from './definitions/cardioKickstart';
import { completeAthlete } from './definitions/completeAthlete';
import { core360 } from './definitions/core360';
import { coreControl } from './definitions/coreControl';
import { coreFoundations } from './definitions/coreFoundations';
import { dumbbellFoundations } from './definitions/dumbbellFoundations';
import { dumbbellStrength } from './definitions/dumbbellStrength';
import { everydayFit } from './definitions/everydayFit';
import { firstSteps } from './definitions/firstSteps';
import { hiitEngine } from './definitions/hiitEngine';
import { sweatCircuit } from './definitions/sweatCircuit';
import { twoDayTotal } from './definitions/twoDayTotal';
import { upperLowerSplit } from './definitions/upperLowerSplit';
import { weekdayHabit } from './definitions/weekdayHabit';
import type { ExpandedProgram } from './types';

const DEFINITIONS = [
  firstSteps,
  dumbbellFoundations,
  cardioKickstart,
  everydayFit,
  coreFoundations,
  weekdayHabit,
  twoDayTotal,
  bodyweightStrength,
  dumbbellStrength,
  coreControl,
  sweatCircuit,
  upperLowerSplit,
  core360,
  hiitEngine,
  completeAthlete,
];

export type Program = ExpandedProgram<(typeof DEFINITIONS)[number]['id']>;

/** Ordered by level. */
export const PROGRAMS: readonly Program[] = DEFINITIONS;

/** Returns undefined for an id that this version lacks, which a link or a newer device can supply. */
export function findProgram(programId: string | undefined): Program | undefined {
  return PROGRAMS.find((program) => program.id === programId);
}
