import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { COMMAND_DEFINITIONS, describeCommand, type FxCmd } from '@polyrow/project';
import { colors } from '@polyrow/theme';

import { enterCommandValue } from '../../commands/field-commands';
import { selectCommandContext } from '../../selectors';
import { ValueSlider } from './ValueSlider';

interface CommandSliderProps {
  command: FxCmd;
  commandIndex: number;
  hasButtons?: boolean;
}

export function CommandSlider({ command, commandIndex, hasButtons }: CommandSliderProps) {
  const dispatch = useAppDispatch();
  const context = useAppSelector(selectCommandContext);
  const { name, sliderRange, defaultValue } = COMMAND_DEFINITIONS[command.code];
  return (
    <ValueSlider
      label={name}
      value={command.value}
      valueText={describeCommand(command, context).join('')}
      range={sliderRange}
      defaultValue={defaultValue}
      color={colors.fieldCommand}
      hasButtons={hasButtons}
      onChange={(value, gestureId) => dispatch(enterCommandValue(commandIndex, value, gestureId))}
    />
  );
}
