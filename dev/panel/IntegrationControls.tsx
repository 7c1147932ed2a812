import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppText } from '../../src/components/common/AppText';
import { Button } from '../../src/components/common/Button';
import { Section } from '../../src/components/common/Section';
import type { PermissionStatus } from '../../src/services/permissions';
import { useServices } from '../../src/services/ServicesContext';
import { syncWithCloud } from '../../src/store/integrations/cloudSync';
import { FakePush } from '../camera/FakePush';
import { FakeCrashReporter } from '../integration/FakeCrashReporter';
import { FakeHealthStore, HEALTH_MODES } from '../integration/FakeHealthStore';
import { FakeLanguageModel, MODEL_MODES } from '../integration/FakeLanguageModel';
import { CLOUD_MODES, FakePlatformCloud } from '../integration/FakePlatformCloud';
import { uploadFromOtherDevice } from '../integration/uploadFromOtherDevice';
import { ModeChips } from './ModeChips';

const PERMISSION_STATUSES = ['undetermined', 'granted', 'denied'] as const;

function HealthControls({ healthStore }: { healthStore: FakeHealthStore }): ReactElement {
  const { mode, workouts } = useStore(healthStore.stateStore);
  return (
    <Section title="Health store">
      <ModeChips modes={HEALTH_MODES} selectedMode={mode} onSelect={(value) => healthStore.setMode(value)} />
      <AppText color="textSecondary">Saved workouts: {workouts.length}</AppText>
    </Section>
  );
}

function CloudControls({ cloud }: { cloud: FakePlatformCloud }): ReactElement {
  const services = useServices();
  const { mode } = useStore(cloud.stateStore);

  function selectMode(value: typeof mode): void {
    cloud.setMode(value);
    void syncWithCloud(services);
  }

  return (
    <Section title="Platform cloud">
      <ModeChips modes={CLOUD_MODES} selectedMode={mode} onSelect={selectMode} />
      <Button
        label="Log a workout on another device"
        variant="secondary"
        disabled={mode !== 'ready'}
        onPress={() => void uploadFromOtherDevice(cloud).then(() => syncWithCloud(services))}
      />
    </Section>
  );
}

function NotificationControls({ push }: { push: FakePush }): ReactElement {
  const [status, setStatus] = useState(push.permissionStatus);

  function selectStatus(value: PermissionStatus): void {
    push.setPermissionStatus(value);
    setStatus(value);
  }

  return (
    <Section title="Notifications">
      <ModeChips modes={PERMISSION_STATUSES} selectedMode={status} onSelect={selectStatus} />
      <AppText color="textSecondary">Scheduled notifications: {push.notificationsById.size}</AppText>
    </Section>
  );
}

function ModelControls({ model }: { model: FakeLanguageModel }): ReactElement {
  const { mode } = useStore(model.stateStore);
  return (
    <Section title="Coaching note model">
      <ModeChips modes={MODEL_MODES} selectedMode={mode} onSelect={(value) => model.setMode(value)} />
    </Section>
  );
}

function CrashControls({ reporter }: { reporter: FakeCrashReporter }): ReactElement {
  const { reports } = useStore(reporter.stateStore);
  return (
    <Section title="Crash reports">
      <Button
        label="Report an error"
        variant="secondary"
        onPress={() => reporter.reportError(new TypeError('Invalid email=sam@example.com'), 'render')}
      />
      {reports.map(({ source, message }, index) => (
        <AppText key={index} color="textSecondary">
          {source}: {message}
        </AppText>
      ))}
    </Section>
  );
}

/** A development build on a phone uses the real adapters, which have no controls. */
export function IntegrationControls(): ReactElement {
  const { healthStore, platformCloud, push, languageModel, crashReporter } = useServices();
  return (
    <>
      {healthStore instanceof FakeHealthStore && <HealthControls healthStore={healthStore} />}
      {platformCloud instanceof FakePlatformCloud && <CloudControls cloud={platformCloud} />}
      {push instanceof FakePush && <NotificationControls push={push} />}
      {languageModel instanceof FakeLanguageModel && <ModelControls model={languageModel} />}
      {crashReporter instanceof FakeCrashReporter && <CrashControls reporter={crashReporter} />}
    </>
  );
}
