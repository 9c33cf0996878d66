import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useDataStore } from '../../store/StoreProvider';
import { PRESETS } from './presets';
import { createRuleSchema } from './ruleSchema';

/** The form for the stored rule `ruleId`, or for a new rule based on `preset`. */
export const useRuleForm = ({ ruleId, preset = 'work' }) => {
  const { formatMinuteOfDay } = useTimeFormat();
  const schedule = useDataStore(state => state.schedule);
  const [initialRule] = useState(
    () =>
      schedule.find(({ id }) => id === ruleId) ?? {
        ...PRESETS[preset].rule,
        id: createUuid(),
        isEnabled: true,
      },
  );
  const { watch, setValue, trigger, handleSubmit, formState } = useForm({
    defaultValues: initialRule,
    resolver: yupResolver(createRuleSchema(schedule, formatMinuteOfDay)),
  });

  const updateRule = fields => {
    Object.entries(fields).forEach(([name, value]) =>
      setValue(name, value, { shouldDirty: true }),
    );
    // An overlap depends on every field, so the whole rule is validated.
    return trigger();
  };

  return {
    rule: watch(),
    initialRule,
    updateRule,
    handleSubmit,
    errors: formState.errors,
    isDirty: formState.isDirty,
  };
};
