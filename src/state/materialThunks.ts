import { nanoid } from '@reduxjs/toolkit';

import type { MaterialValues } from '@/lib/materialForm';
import { createSnapshot } from '@/lib/materials';
import type { Result } from '@/lib/result';
import type { CustomMaterial } from '@/lib/schemas';

import { commitChange } from './commitChange';
import { snapshotChanged } from './draftSlice';
import { materialDeleted, materialSaved } from './materialsSlice';
import type { AppThunk } from './store';

/** Updates existingMaterial and the draft's lines that use it, or creates a material. */
export function saveMaterial(
  values: MaterialValues,
  existingMaterial?: CustomMaterial,
): AppThunk<Result<CustomMaterial>> {
  return (dispatch) => {
    const now = new Date().toISOString();
    const material: CustomMaterial = {
      id: existingMaterial?.id ?? `custom-${nanoid()}`,
      ...values,
      builtIn: false,
      createdAt: existingMaterial?.createdAt ?? now,
      updatedAt: now,
    };
    const result = dispatch(commitChange(materialSaved(material)));
    if (result.isOk) {
      dispatch(
        snapshotChanged({ materialId: material.id, materialSnapshot: createSnapshot(material) }),
      );
    }
    return result;
  };
}

export function deleteMaterial(materialId: string): AppThunk<Result<string>> {
  return commitChange(materialDeleted(materialId));
}
