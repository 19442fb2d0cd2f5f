import { BricolageGrotesque_400Regular } from '@expo-google-fonts/bricolage-grotesque/400Regular';
import { BricolageGrotesque_600SemiBold } from '@expo-google-fonts/bricolage-grotesque/600SemiBold';
import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { BricolageGrotesque_800ExtraBold } from '@expo-google-fonts/bricolage-grotesque/800ExtraBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { FACE_NAMES, palette } from '../../design-tokens';
import { createServices } from '../../device/services';
import { createAppStore } from '../../store/create-store';
import { LoadGate } from './load-gate';
import { ScreenStack } from './screen-stack';
import { ServicesContext } from './services-context';
import { useLifecycle } from './use-lifecycle';

const FACES = {
  [FACE_NAMES[400]]: BricolageGrotesque_400Regular,
  [FACE_NAMES[600]]: BricolageGrotesque_600SemiBold,
  [FACE_NAMES[700]]: BricolageGrotesque_700Bold,
  [FACE_NAMES[800]]: BricolageGrotesque_800ExtraBold,
};

export function AppRoot(): ReactElement {
  const [services] = useState(createServices);
  const [store] = useState(() => createAppStore(services));
  const [areFacesLoaded, faceError] = useFonts(FACES);
  useLifecycle(store.dispatch, services.billing);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="dark" />
      <ServicesContext value={services}>
        <Provider store={store}>
          {/* If a face fails to load, the system's stands in. */}
          {(areFacesLoaded || faceError) && (
            <LoadGate>
              <ScreenStack />
            </LoadGate>
          )}
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden', backgroundColor: palette.page } });
