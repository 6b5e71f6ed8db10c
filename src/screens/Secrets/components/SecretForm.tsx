import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/UI/buttons/Button';
import { ConfirmedButton } from '../../../components/UI/buttons/ConfirmedButton';
import { IconButton } from '../../../components/UI/buttons/IconButton';
import { Field } from '../../../components/UI/forms/Field';
import { Card } from '../../../components/UI/layout/Card';
import { parseRequiredText } from '../../../core/input/parsed';
import { parseSecretValue } from '../../../core/tools/secrets';
import { useSecretActions } from '../../../state/secrets';

/** A new secret has no id yet. */
export type SecretDraft = { id?: string; label: string; value: string };

type Props = { draft: SecretDraft; onChange: (draft: SecretDraft) => void; onDone: () => void };

export function SecretForm({ draft, onChange, onDone }: Props): ReactElement {
  const secrets = useSecretActions();
  const [isMasked, setMasked] = useState(true);
  const [triedToSave, setTriedToSave] = useState(false);
  const { id } = draft;
  const label = parseRequiredText(draft.label, 'label');
  const value = parseSecretValue(draft.value);

  async function handleSave(): Promise<void> {
    setTriedToSave(true);
    if (
      label.ok &&
      value.ok &&
      (await secrets.save({ id, label: label.value, value: value.value }))
    )
      onDone();
  }

  async function remove(secretId: string): Promise<void> {
    if (await secrets.remove(secretId)) onDone();
  }

  return (
    <Card title={id ? 'Edit secret' : 'New secret'}>
      <Field
        label="Label"
        value={draft.label}
        onChangeText={(text) => onChange({ ...draft, label: text })}
        error={triedToSave ? label.error : null}
      />
      <Field
        label="Value"
        secureTextEntry={isMasked}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        importantForAutofill="no"
        value={draft.value}
        onChangeText={(text) => onChange({ ...draft, value: text })}
        error={triedToSave ? value.error : null}
        button={
          <IconButton
            icon={isMasked ? 'eye-outline' : 'eye-off-outline'}
            label={isMasked ? 'Show the value' : 'Hide the value'}
            onPress={() => setMasked(!isMasked)}
          />
        }
      />
      <Button label="Save secret" busy={secrets.isBusy} onPress={handleSave} />
      {id && (
        <ConfirmedButton
          label="Delete secret"
          question="Delete this secret?"
          consequence="You can’t undo this."
          verb="Delete"
          onConfirm={() => remove(id)}
        />
      )}
    </Card>
  );
}
