import { yupResolver } from '@hookform/resolvers/yup';
import { Controller, useForm } from 'react-hook-form';
import { Dialog } from '../../../components/common/Dialog';
import { TextField } from '../../../components/common/TextField';
import { useRegionCode } from '../../../hooks/useRegionCode';
import { useTagWithUndo } from '../../../hooks/useTagWithUndo';
import { getCallerIndex, identifyCaller } from '../../../screening/callerIndex';
import { TAGS } from '../../../screening/profiles';
import { useDataStore } from '../../../store/StoreProvider';
import { formatNumber, normalizeNumber } from '../../../utils/phoneNumber';
import { createNumberTagSchema } from '../numberTagSchema';
import { TagSelector } from './TagSelector';

/** What was typed stays until it is saved, also when a call closes the dialog. */
export const TagNumberDialog = ({ isVisible, onClose }) => {
  const regionCode = useRegionCode();
  const callerIndex = useDataStore(getCallerIndex);
  const tagWithUndo = useTagWithUndo();
  const { control, handleSubmit, reset } = useForm({
    resolver: yupResolver(createNumberTagSchema(regionCode, callerIndex)),
    defaultValues: { number: '', tag: 'whitelist' },
  });

  const saveTag = handleSubmit(async ({ number, tag }) => {
    const normalized = normalizeNumber(number, regionCode);
    const { contact } = identifyCaller(callerIndex, normalized);
    const subject =
      contact?.displayName || formatNumber(normalized, regionCode);
    onClose();
    if (await tagWithUndo([{ normalized }], tag, subject)) {
      reset();
    }
  });

  return (
    <Dialog
      title="Tag a number"
      confirm={{ label: 'Save', onPress: saveTag }}
      isVisible={isVisible}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="number"
        render={({ field, fieldState }) => (
          <TextField
            label="Number to tag"
            inputMode="tel"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onSubmitEditing={saveTag}
          />
        )}
      />
      <Controller
        control={control}
        name="tag"
        render={({ field }) => (
          <TagSelector
            tags={TAGS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </Dialog>
  );
};
