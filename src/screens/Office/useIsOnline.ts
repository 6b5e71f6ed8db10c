import { useEffect, useState } from 'react';

import { useServices } from '../../state/services';

export function useIsOnline(): boolean {
  const { network, logError } = useServices();
  const [isOnline, setOnline] = useState(true);

  useEffect(() => {
    network.isOnline().then(setOnline, logError);
    return network.onChange(setOnline);
  }, [network, logError]);

  return isOnline;
}
