import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import { createPhoneServices } from './src/services/createPhoneServices';
import { registerNotificationHandlers } from './src/services/notifications/registerNotificationHandlers';
import { createAppStore } from './src/store/createAppStore';
import { registerWidgetHandler } from './src/widget/registerWidgetHandler';

preventAutoHideAsync();

const services = createPhoneServices();
const store = createAppStore(services);

// The system can run these handlers without mounting the root component.
registerNotificationHandlers(store);
registerWidgetHandler(store);

registerRootComponent(() => <App services={services} store={store} />);
