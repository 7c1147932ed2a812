import type { ProgressParams } from '../params/progressParams';
import type { RouteTable } from '../types';

export const PROGRESS_ROUTES: RouteTable<ProgressParams> = {};
