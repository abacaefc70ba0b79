import type { AppStartListening } from '@/store/types';

export function startEngineSynchronization(_startListening: AppStartListening): void {}
