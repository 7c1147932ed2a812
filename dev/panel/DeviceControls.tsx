import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../src/components/common/AppText';
import { ListGroup } from '../../src/components/common/ListGroup';
import { Section } from '../../src/components/common/Section';
import { SegmentedControl } from '../../src/components/common/SegmentedControl';
import { SwitchRow } from '../../src/components/common/SwitchRow';
import { useServices } from '../../src/services/ServicesContext';
import { WIDGET_NAMES } from '../../src/services/widgets';
import { FakeLiveActivity, FakeWidgets } from '../devices/createDeviceFakes';
import { FakeWatch } from '../devices/FakeWatch';
import { LiveActivityPreview } from '../devices/LiveActivityPreview';
import { WatchPreview } from '../devices/WatchPreview';
import { WidgetPreview } from '../devices/WidgetPreview';

const WALLPAPER_COLORS = ['#33507A', '#5B4A7D'] as const;

const AVAILABILITY_OPTIONS = [
  { value: 'unpaired', label: 'No watch' },
  { value: 'notInstalled', label: 'No watch app' },
  { value: 'ready', label: 'Paired' },
] as const;

const DAY_OPTIONS = [
  { value: '0', label: 'Today' },
  { value: '1', label: 'Tomorrow' },
  { value: '4', label: '+4 days' },
  { value: '-1', label: 'Last' },
];

function WatchControls({ watch }: { watch: FakeWatch }): ReactElement {
  const { availability, isReachable, tapCount } = useStore(watch.store);
  return (
    <Section title="Watch">
      <SegmentedControl
        options={AVAILABILITY_OPTIONS}
        selectedValue={availability}
        onSelect={(value) => watch.setConnection({ availability: value })}
      />
      {availability === 'ready' && (
        <>
          <WatchPreview watch={watch} />
          <ListGroup>
            <SwitchRow
              title="In range"
              subtitle={`Wrist taps: ${tapCount}`}
              isOn={isReachable}
              onChange={(isOn) => watch.setConnection({ isReachable: isOn })}
            />
          </ListGroup>
        </>
      )}
    </Section>
  );
}

function LiveActivityControls({ liveActivity }: { liveActivity: FakeLiveActivity }): ReactElement {
  const { status } = useStore(liveActivity.store);
  return (
    <Section title="Live activity">
      {status ? (
        <LinearGradient testID="live-activity" colors={WALLPAPER_COLORS} style={styles.wallpaper}>
          <LiveActivityPreview status={status} />
        </LinearGradient>
      ) : (
        <AppText color="textSecondary">It appears while the workout player is open.</AppText>
      )}
    </Section>
  );
}

function WidgetControls({ widgets }: { widgets: FakeWidgets }): ReactElement {
  const [dayIndex, setDayIndex] = useState('0');
  const day = useStore(widgets.store).days.at(Number(dayIndex));
  return (
    <Section title="Widgets">
      <SegmentedControl options={DAY_OPTIONS} selectedValue={dayIndex} onSelect={setDayIndex} />
      {day && (
        <LinearGradient testID="widgets" colors={WALLPAPER_COLORS} style={styles.wallpaper}>
          {(['small', 'medium'] as const).map((size) => (
            <View key={size} style={styles.widgetRow}>
              {WIDGET_NAMES.map((name) => (
                <WidgetPreview key={name} content={day.widgets[name]} size={size} />
              ))}
            </View>
          ))}
        </LinearGradient>
      )}
    </Section>
  );
}

export function DeviceControls(): ReactElement {
  const { watch, liveActivity, widgets } = useServices();
  return (
    <>
      {watch instanceof FakeWatch && <WatchControls watch={watch} />}
      {liveActivity instanceof FakeLiveActivity && <LiveActivityControls liveActivity={liveActivity} />}
      {widgets instanceof FakeWidgets && <WidgetControls widgets={widgets} />}
    </>
  );
}

const styles = StyleSheet.create({
  wallpaper: { gap: 16, paddingHorizontal: 10, paddingVertical: 16, borderRadius: 28 },
  widgetRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 22, rowGap: 16 },
});
