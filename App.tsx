import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from './src/actions/services';
import { Launcher } from './src/navigation/Launcher';
import { StoresProvider } from './src/state/base/defineStore';

export default function App({ services }: { services: Services }): ReactElement {
  return (
    <StoresProvider services={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <Launcher />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </StoresProvider>
  );
}
