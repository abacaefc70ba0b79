import { nanoid } from '@reduxjs/toolkit';
import { useRef } from 'react';

import { useAppDispatch } from '@/store/hooks';
import type { Project } from '@polyrow/project';
import type { ChangeBoundaryProps } from '@polyrow/ui';

import { editAllPatterns } from '../edit-all-patterns';
import { editProject } from '../edit-project';

interface ProjectEditor {
  /** Returns false when the edit is refused. */
  applyEdit: (label: string, edit: (project: Project) => void) => boolean;
  /** For an edit that rewrites steps in the whole song; see editAllPatterns. */
  applyEditToAllPatterns: (label: string, edit: (project: Project) => void) => Promise<boolean>;
  /** Spread on a knob, slider or stepper: the edits of one gesture become one undo step. */
  gestureProps: Required<ChangeBoundaryProps>;
  getGestureId: () => string | undefined;
}

export function useProjectEditor(): ProjectEditor {
  const dispatch = useAppDispatch();
  const gestureId = useRef<string>(undefined);
  return {
    applyEdit: (label, edit) =>
      dispatch(editProject(label, edit, { gestureId: gestureId.current })),
    applyEditToAllPatterns: (label, edit) =>
      dispatch(editAllPatterns(label, edit, { gestureId: gestureId.current })),
    gestureProps: {
      onChangeStart: () => {
        gestureId.current = nanoid();
      },
      onChangeEnd: () => {
        gestureId.current = undefined;
      },
    },
    getGestureId: () => gestureId.current,
  };
}
