import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { colors } from '@polyrow/theme';
import { IconButton, LabelButton, ListCard, ListItem } from '@polyrow/ui';

import { formatController } from '../controllers';
import { useMidiInput } from '../hooks/useMidiInput';
import { learningMacroChanged, macroControlLearned, macroControlRemoved } from '../midi-slice';
import { selectActiveInputCount } from '../selectors';

interface MacroLearnRowProps {
  macroIndex: number;
}

/** Assigns a knob of a MIDI controller to a macro. */
export function MacroLearnRow({ macroIndex }: MacroLearnRowProps) {
  const dispatch = useAppDispatch();
  const isLearning = useAppSelector((state) => state.midi.learningMacroIndex === macroIndex);
  const hasInput = useAppSelector((state) => selectActiveInputCount(state) > 0);
  const control = useAppSelector((state) =>
    state.midi.settings.macroControls.find((candidate) => candidate.macroIndex === macroIndex),
  );

  useMidiInput((event) => {
    if (!isLearning || event.type !== 'controlChange') return;
    const { channel, controller } = event;
    dispatch(macroControlLearned({ macroIndex, channel, controller }));
  });
  useEffect(() => () => void dispatch(learningMacroChanged(null)), [dispatch, macroIndex]);

  function describeState(): string {
    if (isLearning) return 'Turn a knob on your controller…';
    if (control) return `${formatController(control.controller)} · channel ${control.channel}`;
    return hasInput ? `For macro ${macroIndex + 1} of the selected track` : 'No MIDI input is on';
  }

  return (
    <ListCard>
      <ListItem
        title="MIDI knob"
        subtitle={describeState()}
        subtitleTone={isLearning ? 'primary' : 'muted'}
        icon="git-network-outline"
        iconColor={isLearning || control ? colors.primaryText : undefined}
        trailing={
          <>
            {control && !isLearning && (
              <IconButton
                icon="close-circle-outline"
                label="Remove MIDI knob"
                onPress={() => dispatch(macroControlRemoved(macroIndex))}
              />
            )}
            <LabelButton
              label={isLearning ? 'Cancel' : 'Learn'}
              variant={isLearning ? 'secondary' : 'tonal'}
              isDisabled={!hasInput && !isLearning}
              onPress={() => dispatch(learningMacroChanged(isLearning ? null : macroIndex))}
            />
          </>
        }
      />
    </ListCard>
  );
}
