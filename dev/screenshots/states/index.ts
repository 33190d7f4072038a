import type { AppState } from '../appState';
import { CALCULATOR_STATES } from './calculator';
import { EXPORT_STATES } from './export';
import { FAULT_STATES } from './faults';
import { HELP_STATES } from './help';
import { MATERIAL_STATES } from './materials';
import { RECIPE_STATES } from './recipes';
import { SETTINGS_STATES } from './settings';

/** Every state that is captured as a screenshot and checked with axe-core. */
export const APP_STATES: AppState[] = [
  ...CALCULATOR_STATES,
  ...MATERIAL_STATES,
  ...RECIPE_STATES,
  ...EXPORT_STATES,
  ...HELP_STATES,
  ...SETTINGS_STATES,
  ...FAULT_STATES,
];
