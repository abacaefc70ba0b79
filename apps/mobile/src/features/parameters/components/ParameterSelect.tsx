import { StyleSheet } from 'react-native';

import { Select, type SelectProps } from '@polyrow/ui';

import { useParameterControl } from '../hooks/useParameterControl';
import { CursorTarget } from './CursorTarget';

interface ParameterSelectProps extends Partial<Pick<SelectProps<number>, 'label' | 'style'>> {
  trackId: string;
  /** A parameter with options. */
  path: string;
}

export function ParameterSelect({ trackId, path, label, style }: ParameterSelectProps) {
  const control = useParameterControl(trackId, path);
  if (control === null) return null;
  const { options = [] } = control.definition;
  return (
    <CursorTarget control={control} style={style}>
      <Select
        label={label ?? control.definition.label}
        options={options.map((optionLabel, value) => ({ value, label: optionLabel }))}
        value={control.value}
        onChange={(value) => control.setValue(value)}
        style={styles.field}
      />
    </CursorTarget>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1 } });
