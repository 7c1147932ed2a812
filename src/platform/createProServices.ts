import type { ProServices } from '../services/proServices';

export function createProServices(): ProServices {
  return {};
}
