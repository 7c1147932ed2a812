import { useState, type ChangeEvent, type ReactElement } from 'react';

import { ListGroup } from '../../src/components/common/ListGroup';
import { Section } from '../../src/components/common/Section';
import { SegmentedControl } from '../../src/components/common/SegmentedControl';
import { SwitchRow } from '../../src/components/common/SwitchRow';
import { useServices } from '../../src/services/ServicesContext';
import { useCameraSourceStore } from '../camera/cameraSourceStore';
import { FakeCamera } from '../camera/FakeCamera';

const SOURCE_OPTIONS = [
  { value: 'synthetic', label: 'Synthetic' },
  { value: 'webcam', label: 'Webcam' },
  { value: 'video', label: 'Video file' },
] as const;

function selectVideoFile(event: ChangeEvent<HTMLInputElement>): void {
  const file = event.target.files?.[0];
  if (file) useCameraSourceStore.setState({ videoUrl: URL.createObjectURL(file) });
}

export function CameraControls(): ReactElement | null {
  const { camera } = useServices();
  const selectedSource = useCameraSourceStore((state) => state.source);
  const [isAllowed, setIsAllowed] = useState(camera.getPermissionStatus() === 'granted');
  if (!(camera instanceof FakeCamera)) return null;

  function changePermission(isOn: boolean): void {
    Object.assign(camera, { permissionStatus: isOn ? 'granted' : 'denied' });
    setIsAllowed(isOn);
  }

  return (
    <Section title="Camera">
      <SegmentedControl
        options={SOURCE_OPTIONS}
        selectedValue={selectedSource}
        onSelect={(source) => useCameraSourceStore.setState({ source })}
      />
      {selectedSource === 'video' && (
        <input type="file" accept="video/*" onChange={selectVideoFile} style={{ color: 'gray' }} />
      )}
      <ListGroup>
        <SwitchRow title="Camera permission" isOn={isAllowed} onChange={changePermission} />
      </ListGroup>
    </Section>
  );
}
