import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { type DiscardGuard, useDiscardGuard } from '../../hooks/useDiscardGuard';

interface SheetForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  guard: DiscardGuard;
  closeAfterSave: () => void;
}

/** The form of a sheet route. Closing the sheet asks first once a value has changed. */
export function useSheetForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<Values>,
): SheetForm<Values, Output> {
  const navigation = useNavigation();
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const guard = useDiscardGuard(form.formState.isDirty);

  function closeAfterSave(): void {
    guard.allowRemoval();
    navigation.goBack();
  }

  return { form, guard, closeAfterSave };
}
