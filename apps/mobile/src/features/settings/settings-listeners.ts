import type { AppStartListening } from '@/store/types';

export function startSettingsListeners(_startListening: AppStartListening): void {}
