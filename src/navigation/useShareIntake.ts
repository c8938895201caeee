import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/common';
import { useAppDispatch } from '../hooks/useAppDispatch';
import { useServices } from '../hooks/useServices';
import { restoreSharedText, sharedTextReceived } from '../store/share/sharedText';
import type { RootStackParamList } from '../types/navigation';

const ROUTES_WITHOUT_INPUT: string[] = [
  'Tabs',
  'ItemDetail',
  'ReceiptViewer',
] satisfies (keyof RootStackParamList)[];

/** Puts shared text into the free-text field and opens Home, unless that would close a form. */
export function useShareIntake(
  navigation: NavigationContainerRef<ReactNavigation.RootParamList>,
): void {
  const dispatch = useAppDispatch();
  const { shareIntake } = useServices();
  const { t } = useTranslation();

  useEffect(() => {
    dispatch(restoreSharedText());
  }, [dispatch]);

  useEffect(
    () =>
      shareIntake.onSharedText(text => {
        dispatch(sharedTextReceived(text));

        const routes = navigation.isReady() ? navigation.getRootState()?.routes : undefined;
        // A launch and a sign-in both end on Home.
        if (!routes?.some(route => route.name === 'Tabs')) {
          return;
        }
        if (routes.every(route => ROUTES_WITHOUT_INPUT.includes(route.name))) {
          navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
        } else {
          showToast(t('home.entry.sharedTextKept'));
        }
      }),
    [dispatch, navigation, shareIntake, t],
  );
}
