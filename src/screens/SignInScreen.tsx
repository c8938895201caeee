import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandHeader } from '../components/auth/BrandHeader';
import { CredentialsForm } from '../components/auth/CredentialsForm';
import { LabelledDivider } from '../components/auth/LabelledDivider';
import { NoticeBanner } from '../components/auth/NoticeBanner';
import { ProviderSignIn } from '../components/auth/ProviderSignIn';
import { AppText, Button, ScrollScreen } from '../components/common';
import { Spacing } from '../constants/theme';
import { signInSchema } from '../domain/account/credentials';
import { useAppDispatch } from '../hooks/useAppDispatch';
import { useAppSelector } from '../hooks/useAppSelector';
import { useServices } from '../hooks/useServices';
import { emailLinkHandled, selectAccountState } from '../store/account/accountSlice';
import type { EmailPurpose } from '../types/account';
import type { AuthScreenProps } from '../types/authNavigation';

const EMAIL_PURPOSES: EmailPurpose[] = ['signInLink', 'passwordReset'];

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const { auth } = useServices();
  const dispatch = useAppDispatch();
  const { emailLink } = useAppSelector(selectAccountState);
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });

  // This screen stays mounted below the others, so it handles a link that arrives on any of them.
  useEffect(() => {
    if (emailLink) {
      navigation.push('EmailLink', emailLink);
      dispatch(emailLinkHandled());
    }
  }, [dispatch, emailLink, navigation]);

  return (
    <ScrollScreen>
      <BrandHeader />
      <NoticeBanner />
      <ProviderSignIn />
      <LabelledDivider label={t('auth.emailDivider')} />
      <CredentialsForm
        form={form}
        submitLabel={t('auth.signIn')}
        onSubmit={credentials => auth.signInWithPassword(credentials)}
      />
      <View>
        <View style={[styles.row, styles.emailActions]}>
          {EMAIL_PURPOSES.map(purpose => (
            <Button
              key={purpose}
              variant="text"
              label={t(`auth.${purpose}.open`)}
              onPress={() =>
                navigation.navigate('RequestEmail', { purpose, email: form.getValues('email') })
              }
            />
          ))}
        </View>
        <View style={styles.row}>
          <AppText variant="small" color="textSecondary">
            {t('auth.signUp.question')}
          </AppText>
          <Button
            variant="text"
            label={t('auth.signUp.title')}
            onPress={() => navigation.navigate('SignUp', { email: form.getValues('email') })}
          />
        </View>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: Spacing.xs,
  },
  emailActions: { justifyContent: 'space-between', paddingHorizontal: Spacing.xs },
});
