import type { AppState } from '../appState';

export const EXPORT_STATES: AppState[] = [];
