import { useState, type ReactElement } from 'react';

import { signOut } from '../../src/api/authentication';
import { ListGroup } from '../../src/components/common/ListGroup';
import { ListRow } from '../../src/components/common/ListRow';
import { Section } from '../../src/components/common/Section';
import { SegmentedControl } from '../../src/components/common/SegmentedControl';
import { SwitchRow } from '../../src/components/common/SwitchRow';
import { useServices } from '../../src/services/ServicesContext';
import type { FakeApi } from '../account/fakeApi/FakeApi';
import { SAMPLE_EMAIL } from '../account/fakeApi/sampleUsers';
import { SelectableTransport, type ApiSource } from '../account/SelectableTransport';
import { signInAsSampleUser } from '../account/signInAsSampleUser';

const SOURCE_OPTIONS = [
  { value: 'server', label: 'Server' },
  { value: 'fake', label: 'In-memory fake' },
] as const;

function FakeApiControls({ fake }: { fake: FakeApi }): ReactElement {
  const services = useServices();
  const [isReachable, setIsReachable] = useState(fake.isReachable);

  function changeReachability(isOn: boolean): void {
    fake.setReachable(isOn);
    setIsReachable(isOn);
  }

  return (
    <ListGroup>
      <ListRow
        title="Sign in with sample friends"
        subtitle={SAMPLE_EMAIL}
        onPress={() => signOut(services).then(() => signInAsSampleUser(services, fake))}
      />
      <SwitchRow title="Reachable" isOn={isReachable} onChange={changeReachability} />
      {[...fake.database.codesByEmail].map(([email, { code }]) => (
        <ListRow key={email} title="Sign-in code" subtitle={email} value={code} />
      ))}
    </ListGroup>
  );
}

function ApiSourceControls({ transport }: { transport: SelectableTransport }): ReactElement {
  const services = useServices();
  const [selectedSource, setSelectedSource] = useState(transport.source);

  async function selectSource(source: ApiSource): Promise<void> {
    await signOut(services);
    transport.selectSource(source);
    setSelectedSource(source);
  }

  return (
    <Section title="API">
      <SegmentedControl options={SOURCE_OPTIONS} selectedValue={selectedSource} onSelect={selectSource} />
      {selectedSource === 'fake' && <FakeApiControls fake={transport.fake} />}
    </Section>
  );
}

export function AccountControls(): ReactElement | null {
  const { apiTransport } = useServices();
  return apiTransport instanceof SelectableTransport ? <ApiSourceControls transport={apiTransport} /> : null;
}
