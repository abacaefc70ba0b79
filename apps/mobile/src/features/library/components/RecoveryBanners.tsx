import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { NoticeBanner } from '@polyrow/ui';

import { formatEditTime } from '../format-labels';
import { recoveryBannerHidden } from '../library-slice';
import { openRecoveredProject } from '../open-commands';
import { selectRecoveryBannerEntries } from '../selectors';

export function RecoveryBanners() {
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectRecoveryBannerEntries);
  return entries.map(({ id, name, updatedAtMs, unsavedEditAtMs }) => (
    <NoticeBanner
      key={id}
      icon="time-outline"
      title="Unsaved edits found"
      detail={`${name} · ${formatEditTime(unsavedEditAtMs ?? updatedAtMs)}`}
      action={{ label: 'Recover', onPress: () => dispatch(openRecoveredProject(id)) }}
      dismissLabel="Hide for now"
      onDismiss={() => dispatch(recoveryBannerHidden(id))}
    />
  ));
}
