import type { FaultId } from '../../exercises/faults';
import type { Keyframe, Movement, SceneSetup } from '../types';

export interface MovementDefinition<Form> extends SceneSetup {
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
  ...sceneSetup
}: MovementDefinition<Form>): Movement {
  return {
    ...sceneSetup,
    createKeyframes: (faultId) => createKeyframes({ ...form, ...(faultId && mistakes[faultId]) }),
  };
}
