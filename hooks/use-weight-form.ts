import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm } from 'react-hook-form';
import { useSettings } from '@/hooks/use-runtime';
import {
  formatWeightAmount,
  type WeightFormInput,
  type WeightFormOutput,
  weightFormSchema,
} from '@/lib/settings/weight';

export type WeightControl = Control<WeightFormInput, unknown, WeightFormOutput>;

type WeightForm = {
  control: WeightControl;
  /** Calls `onSaved` unless the form is invalid. */
  saveWeight: (onSaved: () => void) => void;
};

export function useWeightForm(): WeightForm {
  const { settings, updateSettings } = useSettings();
  const { weightKg, units } = settings;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(weightFormSchema),
    values: { weight: weightKg === null ? '' : formatWeightAmount(weightKg, units), units },
  });
  const { isDirty } = formState;

  function saveWeight(onSaved: () => void): void {
    // The field shows a rounded weight, so saving it unedited would change the stored one.
    if (!isDirty) return onSaved();
    void handleSubmit((values) => {
      updateSettings(values);
      onSaved();
    })();
  }

  return { control, saveWeight };
}
