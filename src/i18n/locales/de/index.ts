import '@formatjs/intl-pluralrules/locale-data/de.js';

import account from './account.json';
import backup from './backup.json';
import badges from './badges.json';
import cameraSet from './cameraSet.json';
import catalogue from './catalogue.json';
import coaching from './coaching.json';
import common from './common.json';
import demonstration from './demonstration.json';
import devices from './devices.json';
import home from './home.json';
import integrations from './integrations.json';
import library from './library.json';
import manualLog from './manualLog.json';
import onboarding from './onboarding.json';
import pro from './pro.json';
import programs from './programs.json';
import progress from './progress.json';
import routines from './routines.json';
import settings from './settings.json';
import setVideo from './setVideo.json';
import social from './social.json';
import workout from './workout.json';
import workoutSummary from './workoutSummary.json';

export const resources = {
  account,
  backup,
  badges,
  cameraSet,
  catalogue,
  coaching,
  common,
  demonstration,
  devices,
  home,
  integrations,
  library,
  manualLog,
  onboarding,
  pro,
  programs,
  progress,
  routines,
  settings,
  setVideo,
  social,
  workout,
  workoutSummary,
};
