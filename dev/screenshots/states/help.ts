import type { AppState } from '../appState';

export const HELP_STATES: AppState[] = [];
