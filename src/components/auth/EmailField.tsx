import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import type { Credentials } from '../../domain/account/credentials';
import { TextField } from '../common';

/** The `email` field of the enclosing `FormProvider`. */
export function EmailField(inputProps: TextInputProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController<Credentials>({ name: 'email' });
  return (
    <TextField
      ref={field.ref}
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      error={fieldState.error && t('auth.emailError')}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...inputProps}
    />
  );
}
