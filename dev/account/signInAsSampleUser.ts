import { signIn } from '../../src/api/authentication';
import type { AccountServices } from '../../src/services/accountServices';
import type { FakeApi } from './fakeApi/FakeApi';
import { seedSampleUsers } from './fakeApi/sampleUsers';

export function signInAsSampleUser(services: AccountServices, { database }: FakeApi): Promise<void> {
  return signIn(services, database.createSession(seedSampleUsers(database)));
}
