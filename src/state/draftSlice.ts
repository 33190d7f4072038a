import { createSlice, nanoid, original, type PayloadAction } from '@reduxjs/toolkit';

import { areSnapshotsEqual } from '@/lib/materials';
import { addLine, moveLine, renumberLines, type LineAddition } from '@/lib/mixLines';
import { EMPTY_DRAFT, type DraftMix, type MixLine, type Recipe } from '@/lib/schemas';

export type LineEdit = Pick<MixLine, 'id' | 'amount' | 'unit' | 'moisturePctOverride'>;

function replaceLines(draft: DraftMix, lines: MixLine[]): DraftMix {
  return { lines, sourceRecipeId: draft.sourceRecipeId, dirty: true };
}

export const draftSlice = createSlice({
  name: 'draft',
  initialState: EMPTY_DRAFT,
  reducers: {
    lineAdded: {
      prepare: (addition: LineAddition) => ({ payload: { addition, newLineId: nanoid() } }),
      reducer: (draft, { payload }: PayloadAction<{ addition: LineAddition; newLineId: string }>) =>
        replaceLines(draft, addLine(original(draft).lines, payload.addition, payload.newLineId)),
    },
    lineEdited: (draft, { payload: edit }: PayloadAction<LineEdit>) =>
      replaceLines(
        draft,
        original(draft).lines.map((line) => (line.id === edit.id ? { ...line, ...edit } : line)),
      ),
    lineDeleted: (draft, { payload: lineId }: PayloadAction<string>) =>
      replaceLines(draft, renumberLines(original(draft).lines.filter(({ id }) => id !== lineId))),
    lineMoved: (draft, { payload }: PayloadAction<{ fromIndex: number; toIndex: number }>) =>
      replaceLines(draft, moveLine(original(draft).lines, payload.fromIndex, payload.toIndex)),
    mixScaled: (draft, { payload: lines }: PayloadAction<MixLine[]>) => replaceLines(draft, lines),
    snapshotChanged(
      draft,
      { payload }: PayloadAction<Pick<MixLine, 'materialId' | 'materialSnapshot'>>,
    ) {
      for (const line of draft.lines) {
        if (line.materialId !== payload.materialId) continue;
        if (areSnapshotsEqual(line.materialSnapshot, payload.materialSnapshot)) continue;
        line.materialSnapshot = payload.materialSnapshot;
        draft.dirty = true;
      }
    },
    recipeLoaded: (_draft, { payload: recipe }: PayloadAction<Recipe>) => ({
      lines: recipe.lines,
      sourceRecipeId: recipe.id,
      dirty: false,
    }),
    sourceRecipeDeleted(draft) {
      draft.sourceRecipeId = null;
      draft.dirty = true;
    },
    draftRestored: (_draft, action: PayloadAction<DraftMix>) => action.payload,
    // Always a new object, so repeating a clear whose write failed writes again.
    draftCleared: () => ({ ...EMPTY_DRAFT }),
  },
});

export const {
  lineAdded,
  lineEdited,
  lineDeleted,
  lineMoved,
  mixScaled,
  snapshotChanged,
  recipeLoaded,
  sourceRecipeDeleted,
  draftRestored,
  draftCleared,
} = draftSlice.actions;
