import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from './src/actions/services';
import type { NativeViews } from './src/device/views/types';
import { NativeViewsContext } from './src/hooks/useNativeViews';
import { AppLoader } from './src/navigation/AppLoader';
import { ServicesContext } from './src/state/services';

type Props = { services: Services; views: NativeViews };

export default function App({ services, views }: Props): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          {/* Preloading would start the keyboard at each launch, and most launches need none. */}
          <KeyboardProvider preload={false}>
            <NativeViewsContext value={views}>
              <AppLoader />
            </NativeViewsContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
