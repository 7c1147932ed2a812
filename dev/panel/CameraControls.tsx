import { useState, type ChangeEvent, type ReactElement } from 'react';

import { ListGroup } from '../../src/components/common/ListGroup';
import { Section } from '../../src/components/common/Section';
import { SegmentedControl } from '../../src/components/common/SegmentedControl';
import { SwitchRow } from '../../src/components/common/SwitchRow';
import type { PermissionStatus } from '../../src/services/permissions';
import { useServices } from '../../src/services/ServicesContext';
import { useCameraSourceStore } from '../camera/cameraSourceStore';
import { FakeCamera } from '../camera/FakeCamera';
import { FakePhotoLibrary } from '../camera/fakeVideoServices';

const SOURCE_OPTIONS = [
  { value: 'synthetic', label: 'Synthetic' },
  { value: 'webcam', label: 'Webcam' },
  { value: 'video', label: 'Video file' },
] as const;

interface PermissionRowProps {
  title: string;
  service: { permissionStatus: PermissionStatus };
}

function selectVideoFile(event: ChangeEvent<HTMLInputElement>): void {
  const file = event.target.files?.[0];
  if (file) useCameraSourceStore.setState({ videoUrl: URL.createObjectURL(file) });
}

function PermissionRow({ title, service }: PermissionRowProps): ReactElement {
  const [isAllowed, setIsAllowed] = useState(service.permissionStatus === 'granted');

  function changePermission(isOn: boolean): void {
    Object.assign(service, { permissionStatus: isOn ? 'granted' : 'denied' });
    setIsAllowed(isOn);
  }

  return <SwitchRow title={title} isOn={isAllowed} onChange={changePermission} />;
}

export function CameraControls(): ReactElement | null {
  const { camera, photoLibrary } = useServices();
  const settings = useCameraSourceStore();
  if (!(camera instanceof FakeCamera && photoLibrary instanceof FakePhotoLibrary)) return null;

  return (
    <Section title="Camera">
      <SegmentedControl
        options={SOURCE_OPTIONS}
        selectedValue={settings.source}
        onSelect={(source) => useCameraSourceStore.setState({ source })}
      />
      {settings.source === 'video' && (
        <input type="file" accept="video/*" onChange={selectVideoFile} style={{ color: 'gray' }} />
      )}
      <ListGroup>
        <PermissionRow title="Camera permission" service={camera} />
        <PermissionRow title="Photos permission" service={photoLibrary} />
        <SwitchRow
          title="Camera fails to start"
          isOn={settings.failsToStart}
          onChange={(failsToStart) => useCameraSourceStore.setState({ failsToStart })}
        />
        {settings.source === 'synthetic' && (
          <SwitchRow
            title="Phone is moving"
            isOn={settings.isPhoneMoving}
            onChange={(isPhoneMoving) => useCameraSourceStore.setState({ isPhoneMoving })}
          />
        )}
      </ListGroup>
    </Section>
  );
}
