import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { shallow } from 'zustand/shallow';

import { Shielded } from './components/Shielded';
import { Vault, type VaultForm } from './components/Vault';
import { PinGate } from '../../components/pin/PinGate';
import { DiscardDialog } from '../../components/UI/DiscardDialog';
import { DiscardGuard } from '../../components/UI/DiscardGuard';
import { Screen } from '../../components/UI/Screen';
import { useIsAttended } from '../../hooks/useIsAttended';
import { useSecrets } from '../../state/secrets';
import { usePinStore } from '../../state/stores';

/** Locking unmounts the vault and every revealed value. The open form waits here, in memory. */
export default function SecretsScreen(): ReactElement {
  const isFocused = useIsFocused();
  const isAttended = useIsAttended();
  const gate = usePinStore((state) => state.gate);
  const [isUnlocked, setUnlocked] = useState(false);
  const [form, setForm] = useState<VaultForm | null>(null);
  const [isAsking, setAsking] = useState(false);
  const hasChanges = form?.type === 'secret' && !shallow(form.draft, form.opened);
  const hasNoPin = gate !== 'unreadable' && gate?.state === 'unset';

  if (isUnlocked && !isAttended) setUnlocked(false);
  // Whoever resets the PIN must not find a secret waiting behind their new one.
  if (form && hasNoPin) setForm(null);

  function closeForm(): void {
    setAsking(false);
    setForm(null);
  }

  const handleCancel = (): void => (hasChanges ? setAsking(true) : closeForm());

  const content = isUnlocked ? (
    <Vault form={form} onFormChange={setForm} onCancel={handleCancel} />
  ) : (
    <PinGate onOpen={() => setUnlocked(true)} />
  );
  return (
    <Screen
      title="Secrets"
      query={useSecrets()}
      onBack={isUnlocked && form ? handleCancel : undefined}
    >
      {isFocused && <Shielded>{isAttended && content}</Shielded>}
      {isAsking && <DiscardDialog onDiscard={closeForm} onCancel={() => setAsking(false)} />}
      <DiscardGuard hasChanges={hasChanges} />
    </Screen>
  );
}
