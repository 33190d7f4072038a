import { scrollToEnd, typeText } from '../../browser/appPage';
import type { AppState } from '../appState';

const PICKER = '/sheets/materials';
const EDITOR = '/sheets/material';

export const MATERIAL_STATES: AppState[] = [
  { name: 'picker', route: PICKER },
  {
    name: 'picker-recent',
    route: PICKER,
    storedValues: {
      recentMaterials: [
        { id: 'custom-duck', unit: 'g' },
        { id: 'b-cardboard', unit: 'l' },
      ],
    },
  },
  {
    name: 'picker-never-feed',
    route: PICKER,
    steps: [(page) => typeText(page, 'Search materials', 'chicken')],
  },
  {
    name: 'picker-no-results',
    route: PICKER,
    storedValues: { materials: [] },
    steps: [(page, data) => typeText(page, 'Search materials', data.material.name)],
  },
  { name: 'picker-no-custom', route: PICKER, storedValues: { materials: [] }, steps: ['Custom'] },
  { name: 'material-built-in', route: `${EDITOR}?id=a-poultry-litter` },
  { name: 'material-built-in-inert', route: `${EDITOR}?id=m-limestone` },
  { name: 'material-new', route: EDITOR },
  {
    name: 'material-errors',
    route: EDITOR,
    steps: [(page) => typeText(page, 'C:N ratio', '2'), 'Save'],
  },
  { name: 'material-inert', route: EDITOR, steps: ['Inert'] },
  { name: 'material-edit', route: `${EDITOR}?id=custom-duck` },
  { name: 'material-edit-scrolled', route: `${EDITOR}?id=custom-duck`, steps: [scrollToEnd] },
  { name: 'dialog-delete-material', route: `${EDITOR}?id=custom-duck`, steps: ['Delete material'] },
];
