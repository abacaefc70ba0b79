import { StyleSheet } from 'react-native';

import { noticeRaised } from '@/features/notices/notice-actions';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { ListItem, SegmentedControl, SwitchItem, type IconName } from '@polyrow/ui';

import { settingsChanged, type Settings } from '../settings-slice';
import { SettingsSection } from './SettingsSection';

const VALUE_FORMAT_OPTIONS = [
  { value: 'hexadecimal', label: 'Hex' },
  { value: 'decimal', label: 'Decimal' },
] as const;

type BooleanSettingKey = {
  [Key in keyof Settings]: Settings[Key] extends boolean ? Key : never;
}[keyof Settings];

interface SettingSwitchProps {
  settingKey: BooleanSettingKey;
  icon: IconName;
  title: string;
  subtitle: string;
}

function SettingSwitch({ settingKey, ...itemProps }: SettingSwitchProps) {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => state.settings[settingKey]);
  return (
    <SwitchItem
      {...itemProps}
      value={value}
      onChange={(isOn) => dispatch(settingsChanged({ [settingKey]: isOn }))}
    />
  );
}

export function PreferenceSections() {
  const dispatch = useAppDispatch();
  const valueFormat = useAppSelector((state) => state.settings.valueFormat);
  const hasDismissedHints = useAppSelector((state) => state.settings.dismissedHintIds.length > 0);

  function resetHints() {
    dispatch(settingsChanged({ dismissedHintIds: [] }));
    dispatch(noticeRaised({ tone: 'success', title: 'Tips will appear again' }));
  }

  return (
    <>
      <SettingsSection title="Tracker">
        <ListItem
          icon="calculator-outline"
          title="Values"
          subtitle={valueFormat === 'hexadecimal' ? 'From 00 to FF' : 'From 0 to 255'}
          trailing={
            <SegmentedControl
              label="Values"
              options={VALUE_FORMAT_OPTIONS}
              value={valueFormat}
              onChange={(format) => dispatch(settingsChanged({ valueFormat: format }))}
              style={styles.formatControl}
            />
          }
        />
        <SettingSwitch
          settingKey="isFollowingPlayhead"
          icon="arrow-down-outline"
          title="Follow the playhead"
          subtitle="Scroll the grid while it plays"
        />
        <SettingSwitch
          settingKey="isRecordingQuantized"
          icon="magnet-outline"
          title="Quantize recording"
          subtitle="Snap played notes to the nearest row"
        />
      </SettingsSection>
      <SettingsSection title="Feedback">
        <SettingSwitch
          settingKey="isHapticsEnabled"
          icon="phone-portrait-outline"
          title="Haptics"
          subtitle="Feel keys, pads and buttons"
        />
        {hasDismissedHints && (
          <ListItem
            icon="bulb-outline"
            title="Show tips again"
            subtitle="Bring back the tips that you closed"
            onPress={resetHints}
          />
        )}
      </SettingsSection>
    </>
  );
}

const styles = StyleSheet.create({ formatControl: { width: 148 } });
