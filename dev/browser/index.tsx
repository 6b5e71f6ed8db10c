import { registerRootComponent } from 'expo';

import { phoneFor } from './scenario';
import App from '../../App';
import { STAND_IN_VIEWS } from '../standIns/views';

async function main(): Promise<void> {
  const start = performance.now();
  const phone = await phoneFor(new URLSearchParams(window.location.search));
  // The benchmark leaves this out of a launch.
  performance.measure('stand-ins', { start });
  registerRootComponent(() => <App services={phone} views={STAND_IN_VIEWS} />);
}

void main();
