import { metronomeToggled } from '@/features/playback/playback-slice';
import {
  openAdjacentPattern,
  stopPlayback,
  togglePlayback,
} from '@/features/playback/transport-commands';
import { redoEdit, undoEdit } from '@/features/project/edit-project';
import type { WorkspaceTab } from '@/features/selection/selection-slice';
import {
  useShortcutHandlers,
  type ShortcutHandlers,
} from '@/features/shortcuts/hooks/useShortcutHandlers';
import { useIsScreenVisible } from '@/navigation/useIsScreenVisible';
import { useAppDispatch } from '@/store/hooks';

/** The shortcuts that work on every page of an open project. */
export function useWorkspaceShortcuts(
  showTab: (tab: WorkspaceTab) => void,
  shellHandlers: ShortcutHandlers,
): void {
  const dispatch = useAppDispatch();
  useShortcutHandlers(
    {
      togglePlayback: () => dispatch(togglePlayback()),
      stopPlayback: () => dispatch(stopPlayback()),
      toggleMetronome: () => dispatch(metronomeToggled()),
      undo: () => dispatch(undoEdit()),
      redo: () => dispatch(redoEdit()),
      previousPattern: () => dispatch(openAdjacentPattern(-1)),
      nextPattern: () => dispatch(openAdjacentPattern(1)),
      showPatternTab: () => showTab('pattern'),
      showSongTab: () => showTab('song'),
      showSoundTab: () => showTab('sound'),
      showMixerTab: () => showTab('mixer'),
      showCrateTab: () => showTab('crate'),
      ...shellHandlers,
    },
    useIsScreenVisible(),
  );
}
