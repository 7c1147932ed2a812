import type { ReactElement } from 'react';

import { useDeviceEffects } from '../hooks/devices/useDeviceEffects';
import { useIntegrationEffects } from '../hooks/integrations/useIntegrationEffects';
import { useLanguageEffects } from '../hooks/language/useLanguageEffects';
import { useProEffects } from '../hooks/pro/useProEffects';
import { useWorkoutEffects } from '../hooks/workout/useWorkoutEffects';
import { SetVideoExporter } from './setVideo/SetVideoExporter';

/** Runs the work that continues on every screen. */
export function AppEffects(): ReactElement {
  useLanguageEffects();
  useIntegrationEffects();
  useProEffects();
  useWorkoutEffects();
  useDeviceEffects();
  return <SetVideoExporter />;
}
