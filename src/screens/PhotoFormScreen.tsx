import { StyleSheet, View } from 'react-native';

import { useWatch } from 'react-hook-form';

import FormDayField from '../components/form/FormDayField';
import FormLayout from '../components/form/FormLayout';
import FormTextField from '../components/form/FormTextField';
import Polaroid from '../components/scrapbook/Polaroid';
import { useToday } from '../context/TodayProvider';
import { useChildRecordForm } from '../hooks/useChildRecordForm';
import { useTemporaryFile } from '../hooks/useTemporaryFile';
import { photoFormSchema } from '../rules/schemas/forms';
import { addPhoto, deletePhoto, updatePhoto } from '../services/scrapbook';
import type { ScreenProps } from '../types/navigation';

const PhotoFormScreen = ({ route }: ScreenProps<'PhotoForm'>) => {
  const { record, imagePath } = route.params;
  const today = useToday();
  const { form, layoutProps } = useChildRecordForm({
    ...route.params,
    recordNoun: 'photo',
    createSchema: () => photoFormSchema,
    createDefaults: () => ({
      takenOn: record?.takenOn ?? today,
      caption: record?.caption ?? '',
    }),
    saveRecord: record
      ? updatePhoto
      : (context, key, values) => addPhoto(context, key, values, imagePath),
    deleteRecord: deletePhoto,
  });
  const [caption, takenOn] = useWatch({
    control: form.control,
    name: ['caption', 'takenOn'],
  });
  useTemporaryFile(imagePath);

  return (
    <FormLayout {...layoutProps} hasUnsavedContent={!record}>
      <View style={styles.preview}>
        <Polaroid
          imagePath={imagePath}
          caption={caption ?? ''}
          takenOn={takenOn}
        />
      </View>
      <FormTextField form={form} name="caption" label="Caption" />
      <FormDayField form={form} name="takenOn" label="Date" />
    </FormLayout>
  );
};

export default PhotoFormScreen;

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', width: 220, marginVertical: 12 },
});
