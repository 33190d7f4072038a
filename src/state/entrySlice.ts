// The entry row, and the results that sheets hand back. Not persisted.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Unit } from '@/lib/schemas';

interface EntryState {
  materialId: string | null;
  amountText: string;
  /** The unit that the user chose, which takes precedence over lastUnit and the default unit. */
  unit: Unit | null;
  /** The unit that the material was last added in. */
  lastUnit: Unit | null;
  /** Increases with every choice, so that choosing the same material also moves the focus. */
  choiceCount: number;
  hintMaterialId: string | null;
}

const initialState: EntryState = {
  materialId: null,
  amountText: '',
  unit: null,
  lastUnit: null,
  choiceCount: 0,
  hintMaterialId: null,
};

export const entrySlice = createSlice({
  name: 'entry',
  initialState,
  reducers: {
    materialChosen(
      entry,
      { payload }: PayloadAction<{ materialId: string; lastUnit: Unit | null }>,
    ) {
      entry.materialId = payload.materialId;
      entry.choiceCount += 1;
      // A typed amount keeps the unit that it was typed for.
      if (entry.amountText === '') entry.lastUnit = payload.lastUnit;
    },
    materialCleared(entry) {
      entry.materialId = null;
    },
    amountTyped(entry, action: PayloadAction<string>) {
      entry.amountText = action.payload;
    },
    unitChosen(entry, action: PayloadAction<Unit>) {
      entry.unit = action.payload;
    },
    hintMaterialChanged(entry, action: PayloadAction<string | null>) {
      entry.hintMaterialId = action.payload;
    },
    entryCleared: ({ choiceCount }) => ({ ...initialState, choiceCount }),
  },
});

export const {
  materialChosen,
  materialCleared,
  amountTyped,
  unitChosen,
  hintMaterialChanged,
  entryCleared,
} = entrySlice.actions;
