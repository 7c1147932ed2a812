export type SharingFakes = object;

export function createSharingFakes(): SharingFakes {
  return {};
}
