import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useShortcutHandlers } from '@/features/shortcuts/hooks/useShortcutHandlers';
import { useHardwareBack } from '@/features/workspace/hooks/useHardwareBack';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { ErrorView, LoadingView, ScreenLayout, useLayoutClass } from '@polyrow/ui';

import { BrowserHeader } from '../components/BrowserHeader';
import { CreationButtons } from '../components/CreationButtons';
import { ProjectGrid } from '../components/ProjectGrid';
import { RecoverySheet } from '../components/RecoverySheet';
import { loadLibrary } from '../index-commands';
import { selectLibraryStatus } from '../selectors';

export default function ProjectBrowserScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectLibraryStatus);
  const isCompact = useLayoutClass() === 'compact';
  const [query, setQuery] = useState<string | null>(null);
  const closeSearch = () => setQuery(null);
  useHardwareBack(query !== null, closeSearch);
  useShortcutHandlers({ deselect: closeSearch });

  return (
    <ScreenLayout
      header={
        <BrowserHeader
          query={query}
          onQueryChange={setQuery}
          onOpenSettings={() => navigation.navigate('Settings')}
          actions={!isCompact && <CreationButtons placement="header" />}
        />
      }
      footer={isCompact && query === null && <CreationButtons placement="footer" />}
    >
      {status === 'loading' && <LoadingView label="Loading your projects" />}
      {status === 'failed' && (
        <ErrorView
          title="Could not list your projects"
          detail="Nothing was changed or removed."
          onRetry={() => dispatch(loadLibrary())}
        />
      )}
      {status === 'ready' && <ProjectGrid query={query} onSearch={() => setQuery('')} />}
      <RecoverySheet />
    </ScreenLayout>
  );
}
