import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { MAX_RECENT_MATERIAL_COUNT } from '@/lib/limits';
import type { RecentMaterial } from '@/lib/schemas';

export const recentMaterialsSlice = createSlice({
  name: 'recentMaterials',
  initialState: [] as RecentMaterial[],
  reducers: {
    materialUsed: (recentMaterials, { payload }: PayloadAction<RecentMaterial>) =>
      [payload, ...recentMaterials.filter(({ id }) => id !== payload.id)].slice(
        0,
        MAX_RECENT_MATERIAL_COUNT,
      ),
    recentMaterialsCleared: () => [],
  },
});

export const { materialUsed, recentMaterialsCleared } = recentMaterialsSlice.actions;
