import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type Credentials, MIN_PASSWORD_LENGTH } from '../../domain/account/credentials';
import { IconButton, TextField } from '../common';

const LENGTH_LIMIT = { minLength: MIN_PASSWORD_LENGTH };

interface PasswordFieldProps {
  isNewPassword: boolean;
  onSubmit: () => void;
}

/** The `password` field of the enclosing `FormProvider`. */
export function PasswordField({ isNewPassword, onSubmit }: PasswordFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController<Credentials>({ name: 'password' });
  const [isVisible, setIsVisible] = useState(false);
  const error = isNewPassword ? t('auth.newPasswordError', LENGTH_LIMIT) : t('auth.passwordError');

  return (
    <TextField
      ref={field.ref}
      label={t('auth.password')}
      placeholder={isNewPassword ? t('auth.newPasswordPlaceholder', LENGTH_LIMIT) : undefined}
      error={fieldState.error && error}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      secureTextEntry={!isVisible}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      onSubmitEditing={() => {
        onSubmit();
      }}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          color="textSecondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
