import BookUser from 'lucide-react-native/icons/book-user';
import { useWatch } from 'react-hook-form';

import Button from '../components/Button';
import FormChipField from '../components/form/FormChipField';
import FormColorField from '../components/form/FormColorField';
import FormDayField from '../components/form/FormDayField';
import FormHint from '../components/form/FormHint';
import FormLayout from '../components/form/FormLayout';
import FormTextField from '../components/form/FormTextField';
import FormYearlyDateField from '../components/form/FormYearlyDateField';
import FriendFormAvatar from '../components/friendForm/FriendFormAvatar';
import {
  FRIEND_STATUSES,
  RELATIONSHIPS,
  RHYTHMS,
} from '../constants/recordOptions';
import { useRuntime } from '../context/runtimeContext';
import { FRIEND_STATUS_INFO } from '../data/friendStatuses';
import { PALETTE_COLORS } from '../data/palettes';
import { useFriendDeletion } from '../hooks/useFriendDeletion';
import { useRecordForm } from '../hooks/useRecordForm';
import { getBirthday } from '../rules/birthdays';
import { createBlankFriend } from '../rules/recordDefaults';
import { createFriendFormSchema } from '../rules/schemas/forms';
import { toYearlyDateInput } from '../rules/schemas/yearlyDateInput';
import { saveFriend, updateFriend } from '../services/friends';
import { getPhotoPath } from '../services/storage/photoFiles';
import type { ScreenProps } from '../types/navigation';

const FriendFormScreen = ({ navigation, route }: ScreenProps<'FriendForm'>) => {
  const { record } = route.params;
  const runtime = useRuntime();
  const confirmDeletion = useFriendDeletion();
  const { form, id } = useRecordForm({
    record,
    createSchema: () => createFriendFormSchema(runtime.clock.getToday()),
    createDefaults: friendId => {
      const friend =
        record ?? createBlankFriend(friendId, runtime.clock.getInstant());
      const { name, relationship, paletteId, rhythm, status, metOn } = friend;
      return {
        name,
        relationship,
        paletteId,
        rhythm,
        status,
        metOn,
        nickname: friend.nickname ?? '',
        originStory: friend.originStory ?? '',
        phone: friend.phone ?? '',
        email: friend.email ?? '',
        birthday: toYearlyDateInput(getBirthday(friend)),
        avatarPath: friend.avatarUri && getPhotoPath(runtime, friend.avatarUri),
      };
    },
  });
  const [paletteId, avatarPath, status] = useWatch({
    control: form.control,
    name: ['paletteId', 'avatarPath', 'status'],
  });

  return (
    <FormLayout
      title={record ? 'Edit profile' : 'Add someone'}
      form={form}
      deleteLabel="Delete this person"
      onSave={values =>
        record
          ? updateFriend(runtime, id, values)
          : saveFriend(runtime, id, values)
      }
      onSaved={
        record
          ? undefined
          : () => navigation.replace('Friend', { friendId: id })
      }
      onDelete={record && (closeForm => confirmDeletion(record, closeForm))}
    >
      <FriendFormAvatar
        paletteId={paletteId}
        path={avatarPath}
        onChange={path =>
          form.setValue('avatarPath', path, { shouldDirty: true })
        }
      />
      <FormTextField
        form={form}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        form={form}
        name="nickname"
        label="Nickname"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormChipField
        form={form}
        name="relationship"
        label="Relationship"
        options={RELATIONSHIPS}
      />
      <FormChipField
        form={form}
        name="rhythm"
        label="Check-in rhythm"
        options={RHYTHMS}
      />
      <FormYearlyDateField form={form} name="birthday" label="Birthday" />
      <FormColorField
        form={form}
        name="paletteId"
        label="Their colour"
        colorsById={PALETTE_COLORS}
      />
      <FormTextField
        form={form}
        name="originStory"
        label="How you met"
        multiline
      />
      <FormDayField form={form} name="metOn" label="When you met" isOptional />
      <FormTextField form={form} name="phone" label="Phone" inputMode="tel" />
      <FormTextField
        form={form}
        name="email"
        label="E-mail"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {record ? (
        <>
          <FormChipField
            form={form}
            name="status"
            label="Status"
            options={FRIEND_STATUSES}
            getTitle={option => FRIEND_STATUS_INFO[option].title}
          />
          <FormHint text={FRIEND_STATUS_INFO[status ?? 'active'].description} />
        </>
      ) : (
        <Button
          title="Choose from contacts"
          variant="secondary"
          Icon={BookUser}
          onPress={() => navigation.replace('ContactImport')}
        />
      )}
    </FormLayout>
  );
};

export default FriendFormScreen;
