import { router } from 'expo-router';

/** With no parameter, the editor starts an empty material. */
export type MaterialEditorParams = {
  /** The material to edit or, for a built-in, to view. */
  id?: string;
  /** The built-in material to start from. */
  copyOf?: string;
  /** The name to start with. */
  name?: string;
};

export function openMaterialEditor(params: MaterialEditorParams): void {
  router.navigate({ pathname: '/sheets/material', params });
}
