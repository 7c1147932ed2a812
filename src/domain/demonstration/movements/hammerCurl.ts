import { defineMovement } from '../authoring/defineMovement';
import { createCurlDefinition } from './bicepsCurl';

export const hammerCurl = defineMovement(createCurlDefinition(-6));
