import type { ReactNode } from 'react';

import { useAppSelector } from '@/store/hooks';
import { EmptyView } from '@polyrow/ui';

import { selectSlotPluginEntry } from '../selectors';
import { PluginEditor } from './PluginEditor';

interface PluginEffectEditorProps {
  slotId: string;
  chain: ReactNode;
}

export function PluginEffectEditor({ slotId, chain }: PluginEffectEditorProps) {
  const entry = useAppSelector((state) => selectSlotPluginEntry(state, slotId));
  if (entry !== undefined) return <PluginEditor entry={entry} header={chain} />;
  return (
    <EmptyView
      icon="extension-puzzle-outline"
      title="This slot names no plug-in"
      detail="It leaves the sound unchanged. Tap its name to remove it."
    />
  );
}
