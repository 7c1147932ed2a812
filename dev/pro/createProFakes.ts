import type { ProServices } from '../../src/services/proServices';
import { FakeAppIcons, FakeBackgroundPhotos, FakeSystemAppearance } from './fakeAppearance';
import { FakeBilling } from './FakeBilling';

export interface ProFakes extends ProServices {
  billing: FakeBilling;
  appIcons: FakeAppIcons;
  backgroundPhotos: FakeBackgroundPhotos;
  systemAppearance: FakeSystemAppearance;
}

export function createProFakes(): ProFakes {
  return {
    billing: new FakeBilling(),
    appIcons: new FakeAppIcons(),
    backgroundPhotos: new FakeBackgroundPhotos(),
    systemAppearance: new FakeSystemAppearance(),
  };
}
