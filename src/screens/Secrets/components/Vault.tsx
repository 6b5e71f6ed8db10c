import type { ReactElement } from 'react';

import { SecretForm, type SecretDraft } from './SecretForm';
import { SecretRow } from './SecretRow';
import { NewPinForm } from '../../../components/pin/NewPinForm';
import { Button } from '../../../components/UI/buttons/Button';
import { EmptyState } from '../../../components/UI/feedback/EmptyState';
import { Group } from '../../../components/UI/layout/Group';
import { useSecretActions, useSecrets, type Secret } from '../../../state/secrets';
import { useSnackbarStore } from '../../../state/stores';

export type VaultForm =
  { type: 'pin' } | { type: 'secret'; opened: SecretDraft; draft: SecretDraft };

type Props = {
  /** Null shows the list. */
  form: VaultForm | null;
  onFormChange: (form: VaultForm | null) => void;
  onCancel: () => void;
};

export function Vault({ form, onFormChange, onCancel }: Props): ReactElement {
  const { data: secrets } = useSecrets();
  const { reveal } = useSecretActions();
  const show = useSnackbarStore((state) => state.show);
  const handleBackToList = (): void => onFormChange(null);
  const openForm = (draft: SecretDraft): void =>
    onFormChange({ type: 'secret', opened: draft, draft });

  // A secret whose value can't be read still opens, so that it can be retyped or deleted.
  async function edit(secret: Secret): Promise<void> {
    const open = (value: string): void => openForm({ id: secret.id, label: secret.label, value });
    if (!(await reveal(secret, open))) open('');
  }

  function handlePinChanged(): void {
    show({ message: 'PIN changed', tone: 'done' });
    handleBackToList();
  }

  if (form) {
    return (
      <>
        {form.type === 'pin' ? (
          <NewPinForm title="Change the PIN" onDone={handlePinChanged} />
        ) : (
          <SecretForm
            draft={form.draft}
            onChange={(draft) => onFormChange({ ...form, draft })}
            onDone={handleBackToList}
          />
        )}
        <Button label="Cancel" look="plain" onPress={onCancel} />
      </>
    );
  }

  return (
    <>
      {secrets?.length ? (
        <Group>
          {secrets.map((secret) => (
            <SecretRow key={secret.id} secret={secret} onEdit={() => edit(secret)} />
          ))}
        </Group>
      ) : (
        <EmptyState
          icon="key-outline"
          hue="slate"
          message="No secrets yet"
          detail="Keep a door code or a Wi-Fi password here."
        />
      )}
      <Button label="Add a secret" icon="add" onPress={() => openForm({ label: '', value: '' })} />
      <Button label="Change PIN" look="plain" onPress={() => onFormChange({ type: 'pin' })} />
    </>
  );
}
