import { createCollectionSlice } from './createCollectionSlice';

export const materialsSlice = createCollectionSlice('materials');

export const {
  recordSaved: materialSaved,
  recordDeleted: materialDeleted,
  recordsRestored: materialsRestored,
  recordsCleared: materialsCleared,
} = materialsSlice.actions;
