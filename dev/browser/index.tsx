import { registerRootComponent } from 'expo';

import { phoneFor } from './scenario';
import App from '../../App';
import { STAND_IN_VIEWS } from '../standIns/views';

async function main(): Promise<void> {
  const phone = await phoneFor(new URLSearchParams(window.location.search));
  registerRootComponent(() => <App services={phone} views={STAND_IN_VIEWS} />);
}

void main();
