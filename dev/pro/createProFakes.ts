export type ProFakes = object;

export function createProFakes(): ProFakes {
  return {};
}
