import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { renderAsync, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { App } from '../../App';
import { BrowserDateTimePicker } from '../../dev/fakes/BrowserDateTimePicker';
import { ToastHost } from '../../src/components/common';
import { AppProviders } from '../../src/context/AppProviders';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import type { RootStackParamList, TabParamList } from '../../src/types/navigation';
import { createTestStore, type TestStoreOptions } from './createTestStore';

const TAB_NAMES = ['Home', 'Calendar', 'Settings'];

function createScreenStore(options: TestStoreOptions) {
  const services = { DateTimePicker: BrowserDateTimePicker, ...options.services };
  return createTestStore({ ...options, services });
}

function getInitialRoutes(name: string, params?: object) {
  return TAB_NAMES.includes(name)
    ? [{ name: 'Tabs', state: { routes: [{ name, params }] } }]
    : [{ name: 'Tabs' }, { name, params }];
}

/** Renders `element` inside the app's providers, over the store of `createTestStore`. */
export async function renderComponent(
  element: ReactNode,
  options: TestStoreOptions & { routes?: { name: string }[] } = {},
) {
  const context = await createScreenStore(options);
  const navigation = createNavigationContainerRef();
  await renderAsync(
    <AppProviders services={context.services} store={context.store}>
      <NavigationContainer
        ref={navigation}
        initialState={options.routes && { routes: options.routes }}
      >
        {element}
        <ToastHost hasAddButton={false} />
      </NavigationContainer>
    </AppProviders>,
  );
  return { ...context, navigation };
}

/** Renders the real navigator at the tab or route `name`, with Home beneath a route. */
export function renderScreen(
  name: keyof RootStackParamList | keyof TabParamList,
  { params, ...options }: TestStoreOptions & { params?: object } = {},
) {
  return renderComponent(<RootNavigator />, { ...options, routes: getInitialRoutes(name, params) });
}

/** Renders the whole app as an entry does, with its linking and its device watchers. */
export async function renderApp(options: TestStoreOptions = {}) {
  const context = await createScreenStore(options);
  await renderAsync(<App services={context.services} store={context.store} />);
  await screen.findAllByRole('heading');
  return context;
}
