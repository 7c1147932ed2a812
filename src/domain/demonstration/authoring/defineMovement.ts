import type { FaultId } from '../../exercises/faults';
import type { Keyframe, Movement, Staging } from '../types';

export interface MovementDefinition<Form> extends Staging {
  /** The values of correct form that a mistake can change. */
  form: Form;
  /** The changes that show each mistake. A tempo mistake needs no entry: its form rule sets its speed. */
  mistakes: Partial<Record<FaultId, Partial<NoInfer<Form>>>>;
  createKeyframes(form: Form): Keyframe[];
}

export function defineMovement<Form>({
  form,
  mistakes,
  createKeyframes,
  ...staging
}: MovementDefinition<Form>): Movement {
  return {
    ...staging,
    createKeyframes: (faultId) => createKeyframes({ ...form, ...(faultId && mistakes[faultId]) }),
  };
}
