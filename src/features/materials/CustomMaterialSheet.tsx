import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { CAUTION_RULES } from '@/lib/cautions';
import { parseMaterialForm, type MaterialForm } from '@/lib/materialForm';
import type { CustomMaterial } from '@/lib/schemas';
import { useServices } from '@/services/ServicesContext';
import { chooseMaterial } from '@/state/draftThunks';
import { useAppDispatch } from '@/state/hooks';
import { deleteMaterial, saveMaterial } from '@/state/materialThunks';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { ErrorText } from '@/ui/ErrorText';
import { ModalSheet } from '@/ui/ModalSheet';
import { Notice } from '@/ui/Notice';
import { useSheet } from '@/ui/useSheet';

import { MaterialFields } from './MaterialFields';

interface CustomMaterialSheetProps {
  initialForm: MaterialForm;
  /** Unset for a new material, which is selected in the calculator once it is saved. */
  existingMaterial?: CustomMaterial;
}

export function CustomMaterialSheet({
  initialForm,
  existingMaterial,
}: CustomMaterialSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const { locale } = useServices();
  const [form, setForm] = useState(initialForm);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const sheet = useSheet({ hasUnsavedEdits: !shallowEqual(form, initialForm) });
  const parsedForm = parseMaterialForm(form, locale);
  const { values } = parsedForm;

  function selectNewMaterial(material: CustomMaterial): void {
    dispatch(chooseMaterial(material.id));
    router.dismissTo('/');
  }

  function handleSave(): void {
    setHasTriedToSave(true);
    if (!values) return;
    sheet.submit(
      () => dispatch(saveMaterial(values, existingMaterial)),
      existingMaterial ? undefined : selectNewMaterial,
    );
  }

  return (
    <ModalSheet
      controller={sheet}
      title={existingMaterial ? 'Edit material' : 'New material'}

      footer={
        <>
          {hasTriedToSave && !values && (
            <ErrorText message="Fix the fields marked above, then save." />
          )}
          <Button label="Save" variant="primary" onPress={handleSave} />
        </>
      }
    >
      <MaterialFields
        form={form}
        parsedForm={parsedForm}
        hasTriedToSave={hasTriedToSave}
        onChange={(changes) => setForm((current) => ({ ...current, ...changes }))}
      />
      {form.cautions.length > 0 && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title="Cautions kept from the original"
          text={form.cautions.map((caution) => CAUTION_RULES[caution].summary).join(' · ')}
        />
      )}
      {existingMaterial && (
        <Button
          label="Delete material"
          variant="danger"
          icon={Trash}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
      {existingMaterial && isConfirmingDelete && (
        <Dialog
          title={`Delete “${existingMaterial.name}”?`}
          message="It is removed from your materials. Your mix and saved recipes keep its values."
          actions={[
            {
              label: 'Delete',
              variant: 'danger',
              onPress: () => sheet.submit(() => dispatch(deleteMaterial(existingMaterial.id))),
            },
          ]}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </ModalSheet>
  );
}
