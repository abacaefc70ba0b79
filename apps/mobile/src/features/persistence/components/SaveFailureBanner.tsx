import type { StyleProp, ViewStyle } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { NoticeBanner } from '@polyrow/ui';

import { autosaveRequested } from '../persistence-slice';
import { selectSaveFailure } from '../selectors';

interface SaveFailureBannerProps {
  style?: StyleProp<ViewStyle>;
}

export function SaveFailureBanner({ style }: SaveFailureBannerProps) {
  const dispatch = useAppDispatch();
  const failure = useAppSelector(selectSaveFailure);
  if (failure === null) return null;

  const isStorageFull = failure.status === 'storageFull';
  return (
    <NoticeBanner
      tone="error"
      title={isStorageFull ? failure.message : 'Your latest edits are not saved'}
      detail={
        isStorageFull
          ? 'Your edits are kept while the project is open. Saving resumes when there is room.'
          : failure.message
      }
      action={{ label: 'Retry', onPress: () => dispatch(autosaveRequested()) }}
      style={style}
    />
  );
}
