import type { AppStartListening } from '@/store/types';

export function startPersistenceListeners(_startListening: AppStartListening): void {}
