import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import { IconButton, ScrollScreen } from '../common';
import { IntroHeader, type IntroHeaderProps } from './IntroHeader';

interface AuthLayoutProps extends IntroHeaderProps {
  children: ReactNode;
}

/** The layout of every screen that is opened from sign-in. */
export function AuthLayout({ children, ...intro }: AuthLayoutProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen
      header={
        <View style={styles.toolbar}>
          <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
        </View>
      }
    >
      <IntroHeader {...intro} />
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: Spacing.xs + 2, paddingVertical: Spacing.xs },
});
