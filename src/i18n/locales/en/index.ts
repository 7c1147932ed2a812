import cameraSet from './cameraSet.json';
import catalogue from './catalogue.json';
import coaching from './coaching.json';
import common from './common.json';

export const resources = { cameraSet, catalogue, coaching, common };
