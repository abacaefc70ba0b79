import type { ComponentType } from 'react';

import type { SynthState } from '@polyrow/project';
import type { GlyphName } from '@polyrow/ui';

export interface EditorPage {
  label: string;
  /** Edits the selected track's synth, through the components of SynthControls. */
  Content: ComponentType;
}

export interface EngineEditor {
  label: string;
  glyph: GlyphName;
  /** The title of the scope: "Saw + Saw". */
  describeSource: (state: SynthState) => string;
  pages: readonly [EditorPage, ...EditorPage[]];
  /** What a tablet shows instead of the pages: every control once. */
  sections: readonly EditorPage[];
}
