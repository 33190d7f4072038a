import type { ReactNode } from 'react';

import { chooseMaterial } from '@/state/draftThunks';
import { useAppSelector } from '@/state/hooks';
import { selectMaterialIndex } from '@/state/selectors';

import { MaterialBrowserSheet } from './MaterialBrowserSheet';

export function MaterialPickerSheet(): ReactNode {
  const index = useAppSelector(selectMaterialIndex);
  return (
    <MaterialBrowserSheet
      title="Materials"
      index={index}
      createSelectAction={chooseMaterial}
      canCreate
      noResultsMessage="Add your own material. A name and a C:N ratio are all it needs."
    />
  );
}
