import { useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { ErrorView, LoadingView } from '@polyrow/ui';

import { EmptyCrate } from '../components/EmptyCrate';
import { SoundBrowser } from '../components/SoundBrowser';
import { loadCrate } from '../crate-commands';
import { useSoundSources } from '../hooks/useSoundSources';
import type { SoundFilter } from '../list-sounds';
import { selectIsCrateEmpty } from '../selectors';

export default function CrateScreen() {
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.crate.status);
  const isEmpty = useAppSelector(selectIsCrateEmpty);
  const [filter, setFilter] = useState<SoundFilter | null>(null);
  const { sources, videoSheet } = useSoundSources();

  if (status === 'loading') return <LoadingView label="Opening the Crate" />;
  if (status === 'failed') {
    return (
      <ErrorView
        title="The Crate could not be opened"
        detail="Your sounds have not been changed."
        onRetry={() => void dispatch(loadCrate())}
      />
    );
  }
  return (
    <>
      {isEmpty && filter === null ? (
        <EmptyCrate sources={sources} onBrowseFactory={() => setFilter('factory')} />
      ) : (
        <SoundBrowser sources={sources} filter={filter ?? 'all'} onFilterChange={setFilter} />
      )}
      {videoSheet}
    </>
  );
}
