// SCAFFOLD
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ScreenTitle, ScrollScreen, TextField } from '../components/common';
import { useServices } from '../hooks/useServices';

export function AuthNavigator(): ReactNode {
  const { t } = useTranslation();
  const { auth } = useServices();
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  return (
    <ScrollScreen>
      <ScreenTitle title="Navreme" />
      <TextField label={t('auth.email')} value={email} onChangeText={setEmail} />
      <TextField label={t('auth.password')} value={password} onChangeText={setPassword} />
      <Button label={t('auth.signIn')} onPress={() => auth?.signInWithPassword(email, password)} />
    </ScrollScreen>
  );
}
