import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { App } from '../App';
import { createAppStore } from '../src/store/createAppStore';
import { createDevServices } from './createDevServices';
import { cancelClicksAfterDrags } from './fakes/cancelClicksAfterDrags';

// A phone's default. Inactive screens then cannot take the keyboard focus.
enableScreens();
cancelClicksAfterDrags();

const services = createDevServices();
const store = createAppStore(services);

function Preview(): ReactNode {
  return (
    <View style={styles.page}>
      <View style={styles.phoneFrame}>
        <App services={services} store={store} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: '#DFE2EE' },
  phoneFrame: { flex: 1, width: '100%', maxWidth: 430, overflow: 'hidden' },
});

registerRootComponent(Preview);
