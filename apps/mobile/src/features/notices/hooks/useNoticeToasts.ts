import { addListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';

import { useAppStore } from '@/store/hooks';
import { presentToast } from '@polyrow/ui';

import { noticeRaised } from '../notice-actions';

export function useNoticeToasts(): void {
  const store = useAppStore();
  useEffect(
    () =>
      store.dispatch(
        addListener({
          actionCreator: noticeRaised,
          effect: (action) => presentToast(action.payload),
        }),
      ),
    [store],
  );
}
