import { registerRootComponent } from 'expo';

import { phoneFor } from './scenario';
import App from '../../App';

async function main(): Promise<void> {
  const phone = await phoneFor(new URLSearchParams(window.location.search));
  performance.mark('launch');
  registerRootComponent(() => <App services={phone} />);
}

void main();
