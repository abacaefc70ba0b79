import { EmptyView } from '@polyrow/ui';

import type { SoundFilter } from '../list-sounds';

const HINTS: Partial<Record<SoundFilter, string>> = {
  inUse: 'Sounds that this project plays appear here.',
  bounces: 'Bounce a track in its settings, and it appears here.',
  recordings: 'Record the microphone, a track or the master, and it appears here.',
};

interface NoMatchesViewProps {
  searchText: string;
  filter: SoundFilter;
}

export function NoMatchesView({ searchText, filter }: NoMatchesViewProps) {
  if (searchText.trim() !== '') {
    return <EmptyView icon="search" title="No matches" detail="Try another word or filter." />;
  }
  const detail = HINTS[filter] ?? 'Add sounds in the Crate, or try another filter.';
  return <EmptyView icon="file-tray-outline" title="Nothing here yet" detail={detail} />;
}
