import { useWatch } from 'react-hook-form';

import Chip from '../components/Chip';
import ChipRow from '../components/ChipRow';
import FormChipField from '../components/form/FormChipField';
import FormLayout from '../components/form/FormLayout';
import FormTextField from '../components/form/FormTextField';
import { DOSSIER_SECTIONS } from '../constants/recordOptions';
import { DOSSIER_SECTION_INFO } from '../data/dossierSections';
import { useChildRecordForm } from '../hooks/useChildRecordForm';
import { dossierFormSchema } from '../rules/schemas/forms';
import { deleteDossierEntry, saveDossierEntry } from '../services/dossier';
import type { ScreenProps } from '../types/navigation';

const DossierFormScreen = ({ route }: ScreenProps<'DossierForm'>) => {
  const {
    record,
    section: initialSection = 'orders',
    presetKey = '',
  } = route.params;
  const { form, layoutProps } = useChildRecordForm({
    ...route.params,
    recordNoun: 'detail',
    createSchema: () => dossierFormSchema,
    createDefaults: () => ({
      section: record?.section ?? initialSection,
      key: record?.key ?? presetKey,
      value: record?.value ?? '',
    }),
    saveRecord: saveDossierEntry,
    deleteRecord: deleteDossierEntry,
  });
  const section = useWatch({ control: form.control, name: 'section' });

  const handlePresetPress = (key: string): void => {
    form.setValue('key', key, { shouldDirty: true, shouldValidate: true });
    form.setFocus('value');
  };

  return (
    <FormLayout {...layoutProps}>
      <FormChipField
        form={form}
        name="section"
        label="Section"
        options={DOSSIER_SECTIONS}
        getTitle={option => DOSSIER_SECTION_INFO[option].title}
      />
      <FormTextField form={form} name="key" label="Label" />
      <ChipRow>
        {DOSSIER_SECTION_INFO[section].presetKeys.map(key => (
          <Chip key={key} title={key} onPress={() => handlePresetPress(key)} />
        ))}
      </ChipRow>
      <FormTextField
        form={form}
        name="value"
        label="Detail"
        multiline
        autoFocus={presetKey !== ''}
      />
    </FormLayout>
  );
};

export default DossierFormScreen;
