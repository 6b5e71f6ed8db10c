import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Shielded } from './components/Shielded';
import { Vault } from './components/Vault';
import { PinGate } from '../../components/pin/PinGate';
import { Screen } from '../../components/UI/Screen';
import { useIsAttended } from '../../hooks/useIsAttended';
import { useSecrets } from '../../state/secrets';

/** Being unlocked is this component's own state, so unmounting it locks and drops every value. */
function Visit(): ReactElement {
  const [isUnlocked, setUnlocked] = useState(false);
  return isUnlocked ? <Vault /> : <PinGate onOpen={() => setUnlocked(true)} />;
}

export default function SecretsScreen(): ReactElement {
  const isFocused = useIsFocused();
  const isAttended = useIsAttended();

  return (
    <Screen title="Secrets" source={useSecrets()}>
      {isFocused && <Shielded>{isAttended && <Visit />}</Shielded>}
    </Screen>
  );
}
