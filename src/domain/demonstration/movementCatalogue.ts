import type { ExerciseId } from '../exercises/catalogue';
import { bicepsCurl } from './movements/bicepsCurl';
import { burpee } from './movements/burpee';
import { chestPress } from './movements/chestPress';
import { crunch } from './movements/crunch';
import { dumbbellRow } from './movements/dumbbellRow';
import { frontRaise } from './movements/frontRaise';
import { gluteBridge } from './movements/gluteBridge';
import { hammerCurl } from './movements/hammerCurl';
import { highKnees } from './movements/highKnees';
import { jumpSquat } from './movements/jumpSquat';
import { jumpingJack } from './movements/jumpingJack';
import { kneePushUp } from './movements/kneePushUp';
import { lateralRaise } from './movements/lateralRaise';
import { legRaise } from './movements/legRaise';
import { lunge } from './movements/lunge';
import { mountainClimber } from './movements/mountainClimber';
import { plank } from './movements/plank';
import { pullUp } from './movements/pullUp';
import { pushUp } from './movements/pushUp';
import { reverseLunge } from './movements/reverseLunge';
import { romanianDeadlift } from './movements/romanianDeadlift';
import { shoulderPress } from './movements/shoulderPress';
import { sideLunge } from './movements/sideLunge';
import { sidePlank } from './movements/sidePlank';
import { sitUp } from './movements/sitUp';
import { splitSquat } from './movements/splitSquat';
import { squat } from './movements/squat';
import { sumoSquat } from './movements/sumoSquat';
import { tricepsDip } from './movements/tricepsDip';
import { tricepsExtension } from './movements/tricepsExtension';
import { wallSit } from './movements/wallSit';
import type { Movement } from './types';

export const MOVEMENTS: Record<ExerciseId, Movement> = {
  'biceps-curl': bicepsCurl,
  burpee,
  'chest-press': chestPress,
  crunch,
  'dumbbell-row': dumbbellRow,
  'front-raise': frontRaise,
  'glute-bridge': gluteBridge,
  'hammer-curl': hammerCurl,
  'high-knees': highKnees,
  'jump-squat': jumpSquat,
  'jumping-jack': jumpingJack,
  'knee-push-up': kneePushUp,
  'lateral-raise': lateralRaise,
  'leg-raise': legRaise,
  lunge,
  'mountain-climber': mountainClimber,
  plank,
  'pull-up': pullUp,
  'push-up': pushUp,
  'reverse-lunge': reverseLunge,
  'romanian-deadlift': romanianDeadlift,
  'shoulder-press': shoulderPress,
  'side-lunge': sideLunge,
  'side-plank': sidePlank,
  'sit-up': sitUp,
  'split-squat': splitSquat,
  squat,
  'sumo-squat': sumoSquat,
  'triceps-dip': tricepsDip,
  'triceps-extension': tricepsExtension,
  'wall-sit': wallSit,
};
