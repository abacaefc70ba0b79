import type { SynthEngine } from '@polyrow/project';

import type { EngineEditor } from '../engine-editor';
import { GRAIN_EDITOR } from './grain-editor';
import { MACRO_EDITOR } from './macro-editor';
import { PD_EDITOR } from './pd-editor';
import { POLY2_EDITOR } from './poly2-editor';
import { RESONATOR_EDITOR } from './resonator-editor';
import { SUB_EDITOR } from './sub-editor';

export const ENGINE_EDITORS: Record<SynthEngine, EngineEditor> = {
  macro: MACRO_EDITOR,
  poly2: POLY2_EDITOR,
  pd: PD_EDITOR,
  sub: SUB_EDITOR,
  resonator: RESONATOR_EDITOR,
  grain: GRAIN_EDITOR,
};
