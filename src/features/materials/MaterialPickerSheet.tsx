import { useCallback, type ReactNode } from 'react';

import { chooseMaterial } from '@/state/draftThunks';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectMaterialIndex } from '@/state/selectors';
import { ModalSheet } from '@/ui/ModalSheet';
import { useSheet } from '@/ui/useSheet';

import { MaterialBrowser } from './MaterialBrowser';

export function MaterialPickerSheet(): ReactNode {
  const dispatch = useAppDispatch();
  const index = useAppSelector(selectMaterialIndex);
  const sheet = useSheet();
  const { finish } = sheet;
  const handleSelect = useCallback(
    (materialId: string) => {
      dispatch(chooseMaterial(materialId));
      finish();
    },
    [dispatch, finish],
  );

  return (
    <ModalSheet controller={sheet} title="Materials" layout="list">
      <MaterialBrowser
        index={index}
        onSelect={handleSelect}
        canCreate
        noResultsMessage="Add your own material. A name and a C:N ratio are all it needs."
      />
    </ModalSheet>
  );
}
