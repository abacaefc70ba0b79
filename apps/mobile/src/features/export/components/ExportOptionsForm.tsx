import { StyleSheet, View } from 'react-native';

import { spacing } from '@polyrow/theme';
import {
  AppText,
  Icon,
  ListCard,
  ListItem,
  SegmentedControl,
  Switch,
  type OptionValue,
  type SegmentedControlProps,
} from '@polyrow/ui';

import type { ExportOptions } from '../export-plan';

const CONTENT_OPTIONS = [
  { value: 'mix', label: 'Mix' },
  { value: 'stems', label: 'Stems' },
] as const;
const RANGE_OPTIONS = [
  { value: 'song', label: 'Song' },
  { value: 'pattern', label: 'Pattern' },
] as const;
const SAMPLE_RATE_OPTIONS = [
  { value: 44100, label: '44.1 kHz' },
  { value: 48000, label: '48 kHz' },
];
const BIT_DEPTH_OPTIONS = [
  { value: 16, label: '16 bit' },
  { value: 24, label: '24 bit' },
] as const;

interface ExportOptionsFormProps {
  options: ExportOptions;
  patternId: string;
  hasUsedReturns: boolean;
  isLocked: boolean;
  onChange: (changes: Partial<ExportOptions>) => void;
}

export function ExportOptionsForm({
  options,
  patternId,
  hasUsedReturns,
  isLocked,
  onChange,
}: ExportOptionsFormProps) {
  return (
    <>
      <View style={styles.row}>
        <OptionField
          label="Files"
          options={CONTENT_OPTIONS}
          value={options.content}
          isDisabled={isLocked}
          onChange={(content) => onChange({ content })}
        />
        <OptionField
          label="Range"
          options={RANGE_OPTIONS}
          value={options.range.kind}
          isDisabled={isLocked}
          onChange={(kind) => onChange({ range: kind === 'song' ? { kind } : { kind, patternId } })}
        />
      </View>
      <View style={styles.row}>
        <OptionField
          label="Sample rate"
          options={SAMPLE_RATE_OPTIONS}
          value={options.sampleRate}
          isDisabled={isLocked}
          onChange={(sampleRate) => onChange({ sampleRate })}
        />
        <OptionField
          label="Bit depth"
          options={BIT_DEPTH_OPTIONS}
          value={options.bitDepth}
          isDisabled={isLocked}
          onChange={(bitDepth) => onChange({ bitDepth })}
        />
      </View>
      {!isLocked && (
        <ListCard>
          <ListItem
            title="Include tail"
            subtitle="Lets reverbs and delays ring out"
            trailing={
              <Switch
                label="Include tail"
                value={options.includeTail}
                onChange={(includeTail) => onChange({ includeTail })}
              />
            }
          />
          {options.content === 'stems' && hasUsedReturns && (
            <ListItem
              title="Include returns"
              subtitle="With them, the stems add up to the mix"
              trailing={
                <Switch
                  label="Include returns"
                  value={options.includeReturns}
                  onChange={(includeReturns) => onChange({ includeReturns })}
                />
              }
            />
          )}
        </ListCard>
      )}
    </>
  );
}

function OptionField<Value extends OptionValue>(props: SegmentedControlProps<Value>) {
  return (
    <View style={styles.field}>
      <View aria-hidden style={styles.label}>
        <AppText variant="captionMedium" tone="muted">
          {props.label}
        </AppText>
        {props.isDisabled && <Icon name="lock-closed" size={11} />}
      </View>
      <SegmentedControl {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingLeft: spacing.xxs },
});
