import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { Controller, useForm } from 'react-hook-form';
import { object, string } from 'yup';
import { Dialog } from '../../../components/common/Dialog';
import { TextField } from '../../../components/common/TextField';
import { useDataStore, useLaunchStore } from '../../../store/StoreProvider';

const CONFIRMATION_WORD = 'DELETE';

// Keyboards add a space after a suggested word.
const resolver = yupResolver(
  object({
    confirmation: string().trim().required().oneOf([CONFIRMATION_WORD]),
  }),
);

export const DeleteDataDialog = ({ isVisible, onClose }) => {
  const navigation = useNavigation();
  const deleteAllData = useDataStore(state => state.deleteAllData);
  const openOnboarding = useLaunchStore(state => state.openOnboarding);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver,
    mode: 'onChange',
    defaultValues: { confirmation: '' },
  });

  const closeDialog = () => {
    reset();
    onClose();
  };

  const confirmDeletion = handleSubmit(async () => {
    const isDeleted = await deleteAllData();
    closeDialog();
    if (isDeleted) {
      openOnboarding();
      // A call screen may have opened above this screen; it must stay.
      if (navigation.isFocused()) {
        navigation.popToTop();
      }
    }
  });

  return (
    <Dialog
      title="Delete my data?"
      message="This erases your tags, schedule, screening history and settings for good. Your phone’s contacts and call log stay."
      confirm={{
        label: 'Delete',
        tone: 'danger',
        disabled: !formState.isValid || formState.isSubmitting,
        onPress: confirmDeletion,
      }}
      isVisible={isVisible}
      onClose={closeDialog}
    >
      <Controller
        control={control}
        name="confirmation"
        render={({ field }) => (
          <TextField
            label={`Type ${CONFIRMATION_WORD} to confirm`}
            autoCapitalize="characters"
            autoCorrect={false}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={confirmDeletion}
          />
        )}
      />
    </Dialog>
  );
};
