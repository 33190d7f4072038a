import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { CustomMaterial } from '@/lib/schemas';

import { upsertRecord } from './records';
import { writeFailed } from './storageStatusSlice';

export const materialsSlice = createSlice({
  name: 'materials',
  initialState: [] as CustomMaterial[],
  reducers: {
    materialSaved: (materials, action: PayloadAction<CustomMaterial>) =>
      upsertRecord(original(materials), action.payload),
    materialDeleted: (materials, action: PayloadAction<string>) =>
      original(materials).filter(({ id }) => id !== action.payload),
    materialsRestored: (materials, action: PayloadAction<CustomMaterial[]>) =>
      original(materials).concat(action.payload),
    materialsCleared: () => [],
  },
  extraReducers: (builder) => {
    builder.addCase(writeFailed, (materials, { payload }) =>
      payload.key === 'materials' ? payload.previousCollections.materials : materials,
    );
  },
});

export const { materialSaved, materialDeleted, materialsRestored, materialsCleared } =
  materialsSlice.actions;
