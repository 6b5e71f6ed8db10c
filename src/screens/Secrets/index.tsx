import { useIsFocused } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';

import { ScreenCaptureGuard } from './components/ScreenCaptureGuard';
import { Vault, type VaultForm } from './components/Vault';
import { PinGate } from '../../components/pin/PinGate';
import { DiscardGuard } from '../../components/UI/forms/DiscardGuard';
import { Screen } from '../../components/UI/layout/Screen';
import { DiscardDialog } from '../../components/UI/overlays/DiscardDialog';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useSecrets } from '../../state/secrets';
import { usePinStore } from '../../state/stores';

/** Locking unmounts the vault and every revealed value. The open form waits here, in memory. */
export default function SecretsScreen(): ReactElement {
  const isFocused = useIsFocused();
  const isActive = useIsScreenActive();
  const pinStatus = usePinStore((state) => state.pinStatus);
  const [isUnlocked, setUnlocked] = useState(false);
  const [form, setForm] = useState<VaultForm | null>(null);
  const [isAsking, setAsking] = useState(false);
  const hasChanges = form?.type === 'secret' && !isEqual(form.draft, form.opened);
  const hasNoPin = pinStatus !== 'unreadable' && pinStatus?.state === 'unset';

  if (isUnlocked && !isActive) setUnlocked(false);
  // Whoever resets the PIN must not find a secret waiting behind their new one.
  if (form && hasNoPin) setForm(null);

  function handleCloseForm(): void {
    setAsking(false);
    setForm(null);
  }

  const handleCancel = (): void => (hasChanges ? setAsking(true) : handleCloseForm());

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
      {isFocused && <ScreenCaptureGuard>{isActive && content}</ScreenCaptureGuard>}
      {isAsking && <DiscardDialog onDiscard={handleCloseForm} onCancel={() => setAsking(false)} />}
      <DiscardGuard hasChanges={hasChanges} />
    </Screen>
  );
}
