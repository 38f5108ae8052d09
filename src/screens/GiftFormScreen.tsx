import FormChipField from '../components/form/FormChipField';
import FormLayout from '../components/form/FormLayout';
import FormTextField from '../components/form/FormTextField';
import { GIFT_STATUSES } from '../constants/recordOptions';
import { useChildRecordForm } from '../hooks/useChildRecordForm';
import { giftFormSchema } from '../rules/schemas/forms';
import { deleteGift, saveGift } from '../services/gifts';
import type { ScreenProps } from '../types/navigation';

const GiftFormScreen = ({ route }: ScreenProps<'GiftForm'>) => {
  const { record } = route.params;
  const { form, layoutProps } = useChildRecordForm({
    ...route.params,
    recordNoun: 'gift idea',
    createSchema: () => giftFormSchema,
    createDefaults: () => ({
      title: record?.title ?? '',
      priceHint: record?.priceHint ?? '',
      note: record?.note ?? '',
      status: record?.status ?? 'idea',
    }),
    saveRecord: saveGift,
    deleteRecord: deleteGift,
  });

  return (
    <FormLayout {...layoutProps}>
      <FormTextField
        form={form}
        name="title"
        label="Title"
        autoFocus={!record}
      />
      <FormTextField
        form={form}
        name="priceHint"
        label="Price hint (optional)"
      />
      <FormTextField
        form={form}
        name="note"
        label="Note (optional)"
        multiline
      />
      <FormChipField
        form={form}
        name="status"
        label="Status"
        options={GIFT_STATUSES}
      />
    </FormLayout>
  );
};

export default GiftFormScreen;
