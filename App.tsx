import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from './src/actions/services';
import type { NativeViews } from './src/device/views/types';
import { NativeViewsContext } from './src/hooks/useNativeViews';
import { Launcher } from './src/navigation/Launcher';
import { StoresProvider } from './src/state/base/defineStore';

type Props = { services: Services; views: NativeViews };

export default function App({ services, views }: Props): ReactElement {
  return (
    <StoresProvider services={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <NativeViewsContext value={views}>
            <Launcher />
          </NativeViewsContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </StoresProvider>
  );
}
