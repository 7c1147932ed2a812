import type { ReactElement } from 'react';

import { useDeviceEffects } from '../hooks/devices/useDeviceEffects';
import { useIntegrationEffects } from '../hooks/integrations/useIntegrationEffects';
import { useLanguageEffects } from '../hooks/language/useLanguageEffects';
import { useEntitlementRefresh } from '../hooks/pro/useEntitlementRefresh';
import { useAppearanceEffects } from '../hooks/settings/useAppearanceEffects';
import { useTimeZoneReload } from '../hooks/useTimeZoneReload';
import { useWorkoutEffects } from '../hooks/workout/useWorkoutEffects';
import { SetVideoExporter } from './setVideo/SetVideoExporter';

/** Runs the work that continues on every screen. */
export function AppEffects(): ReactElement {
  useLanguageEffects();
  useIntegrationEffects();
  useEntitlementRefresh();
  useAppearanceEffects();
  useWorkoutEffects();
  useDeviceEffects();
  useTimeZoneReload();
  return <SetVideoExporter />;
}
