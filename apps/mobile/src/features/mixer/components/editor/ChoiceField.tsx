import { StyleSheet } from 'react-native';

import { CursorTarget } from '@/features/parameters/components/CursorTarget';
import { ParameterSelect } from '@/features/parameters/components/ParameterSelect';
import { useParameterControl } from '@/features/parameters/hooks/useParameterControl';
import { FieldButton } from '@polyrow/ui';

interface ChoiceFieldProps {
  trackId: string;
  path: string;
}

/** A parameter with two options changes on a tap; one with more opens a sheet. */
export function ChoiceField({ trackId, path }: ChoiceFieldProps) {
  const control = useParameterControl(trackId, path);
  if (control?.definition.options?.length !== 2)
    return <ParameterSelect trackId={trackId} path={path} style={fieldStyles.field} />;
  return (
    <CursorTarget control={control} style={fieldStyles.field}>
      <FieldButton
        label={control.definition.label}
        valueText={control.controlProps.valueText}
        icon="swap-horizontal"
        onPress={() => control.setValue(1 - control.value)}
      />
    </CursorTarget>
  );
}

export const fieldStyles = StyleSheet.create({ field: { flex: 1 } });
