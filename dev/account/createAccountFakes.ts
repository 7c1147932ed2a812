export type AccountFakes = object;

export function createAccountFakes(): AccountFakes {
  return {};
}
