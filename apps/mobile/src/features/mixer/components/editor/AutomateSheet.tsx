import { useNavigation } from '@react-navigation/native';

import { findLanePath } from '@/features/parameters/played-curve';
import { selectTracks } from '@/features/project/selectors';
import { trackSelected } from '@/features/selection/selection-slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  addAutomationLane,
  EFFECT_CATALOG,
  formatEffectValue,
  getEffectParameterPath,
} from '@polyrow/project';
import { colors } from '@polyrow/theme';
import { ListCard, ListItem, ModalSheet, type SheetProps } from '@polyrow/ui';

import { editChannel } from '../../effect-commands';
import type { EffectProps } from './effect-props';

/** Adds a lane for one of the effect's parameters, or shows the lane that it has. */
export function AutomateSheet(props: EffectProps & Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const { trackId, slotId, type, params, color, isOpen, onClose } = props;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const track = useAppSelector((state) => selectTracks(state).find(({ id }) => id === trackId));
  if (!isOpen || track === undefined) return null;

  function showLane(paramPath: string) {
    onClose();
    const hasLane = dispatch(
      editChannel('Add automation lane', { kind: 'track', trackId }, (project) =>
        addAutomationLane(project, trackId, paramPath),
      ),
    );
    if (!hasLane) return;
    dispatch(trackSelected(trackId));
    navigation.navigate('TrackSettings', { paramPath });
  }

  return (
    <ModalSheet isOpen onClose={onClose} title="Automate" detail={`Lane on ${track.name}`}>
      <ListCard>
        {EFFECT_CATALOG[type].parameters.map(({ id, label }) => {
          const path = getEffectParameterPath(slotId, id);
          const lanePath = findLanePath(track, path);
          return (
            <ListItem
              key={id}
              title={label}
              icon={lanePath ? 'analytics' : 'add'}
              iconColor={lanePath ? color : colors.foregroundSubtle}
              valueText={lanePath ? 'Automated' : formatEffectValue(type, params, id)}
              hasChevron={lanePath !== undefined}
              onPress={() => showLane(lanePath ?? path)}
            />
          );
        })}
      </ListCard>
    </ModalSheet>
  );
}
