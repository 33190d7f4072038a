import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { MAX_MATERIAL_NAME_LENGTH } from '@/lib/limits';
import { createMaterialForm, EMPTY_MATERIAL_FORM } from '@/lib/materialForm';
import { createUniqueName, getNameKey } from '@/lib/text';
import { useAppStore, useFormatter } from '@/state/hooks';
import { selectMaterial } from '@/state/selectors';

import { BuiltInMaterialSheet } from './BuiltInMaterialSheet';
import { CustomMaterialSheet } from './CustomMaterialSheet';
import type { MaterialEditorParams } from './openMaterialEditor';

export function MaterialEditorSheet(): ReactNode {
  const { id, copyOf, name = '' } = useLocalSearchParams<MaterialEditorParams>();
  const formatter = useFormatter();
  const store = useAppStore();
  // Read once, so the sheet keeps its content while it closes after a save or a deletion.
  const [state] = useState(() => store.getState());

  const materialId = id ?? copyOf;
  if (materialId === undefined)
    return <CustomMaterialSheet initialForm={{ ...EMPTY_MATERIAL_FORM, name }} />;

  const material = selectMaterial(state, materialId);
  if (!material) return <Redirect href="/" />;

  const form = createMaterialForm(material, formatter);
  if (copyOf !== undefined) {
    const usedNameKeys = new Set(state.materials.map((custom) => getNameKey(custom.name)));
    const copyName = createUniqueName(
      material.name,
      'copy',
      MAX_MATERIAL_NAME_LENGTH,
      usedNameKeys,
    );
    return <CustomMaterialSheet initialForm={{ ...form, name: copyName }} />;
  }
  return material.builtIn ? (
    <BuiltInMaterialSheet material={material} />
  ) : (
    <CustomMaterialSheet initialForm={form} existingMaterial={material} />
  );
}
