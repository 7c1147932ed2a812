import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../src/components/common/IconButton';
import { Sheet } from '../../src/components/common/Sheet';
import { AccountControls } from './AccountControls';
import { BillingControls } from './BillingControls';
import { CameraControls } from './CameraControls';
import { DeviceControls } from './DeviceControls';
import { HistoryControls } from './HistoryControls';
import { IntegrationControls } from './IntegrationControls';

export function DevPanel(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        testID="dev-panel-button"
        icon={Wrench}
        accessibilityLabel="Dev panel"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      <Sheet isOpen={isOpen} title="Dev panel" onClose={() => setIsOpen(false)}>
        <CameraControls />
        <BillingControls />
        <HistoryControls />
        <AccountControls />
        <DeviceControls />
        <IntegrationControls />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ button: { position: 'absolute', top: '45%', start: -14, opacity: 0.6 } });
