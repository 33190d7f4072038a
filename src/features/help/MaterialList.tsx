import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getBuiltInMaterial } from '@/lib/library';

import { MaterialRow } from '../materials/MaterialRow';
import { openMaterialEditor } from '../materials/openMaterialEditor';

/** Built-in materials, each of which opens its sheet. */
export function MaterialList({ materialIds }: { materialIds: readonly string[] }): ReactNode {
  return (
    <View>
      {materialIds.map((id, index) => (
        <MaterialRow
          key={id}
          material={getBuiltInMaterial(id)}
          isFirst={index === 0}
          isLast={index === materialIds.length - 1}
          onSelect={() => openMaterialEditor({ id })}
        />
      ))}
    </View>
  );
}
