import type { SocialParams } from '../params/socialParams';
import type { RouteTable } from '../types';

export const SOCIAL_ROUTES: RouteTable<SocialParams> = {};
