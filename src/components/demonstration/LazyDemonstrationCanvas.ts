import { lazy } from 'react';

/** The only entry point to three. It is lazy so that launching the app does not evaluate three. */
export const LazyDemonstrationCanvas = lazy(() => import('./DemonstrationCanvas'));
