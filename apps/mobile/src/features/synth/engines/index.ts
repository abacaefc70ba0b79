import type { SynthEngine } from '@polyrow/project';

import type { EngineEditor } from '../engine-editor';
import { SUB_EDITOR } from './sub-editor';

export const ENGINE_EDITORS: Partial<Record<SynthEngine, EngineEditor>> = {
  sub: SUB_EDITOR,
};
