import { useState, type ReactElement } from 'react';

import { PinGate } from '../../components/pin/PinGate';
import { Button } from '../../components/UI/buttons/Button';
import { LabeledValue } from '../../components/UI/LabeledValue';
import { Card } from '../../components/UI/layout/Card';
import { Screen } from '../../components/UI/layout/Screen';
import { Text } from '../../components/UI/Text';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useBackupActions, useRecordCounts } from '../../state/backup';

export default function ExportScreen(): ReactElement {
  const isActive = useIsScreenActive();
  const query = useRecordCounts();
  const counts = query.data;
  const { isBusy, share } = useBackupActions();
  const [step, setStep] = useState<'summary' | 'pin' | 'confirm'>('summary');
  const hasSecrets = counts?.some(({ name, onPhone }) => name === 'secrets' && onPhone > 0);

  if (!isActive && step !== 'summary') setStep('summary');

  function handleShareWithSecrets(): void {
    setStep('summary');
    void share(true);
  }

  if (step === 'pin') {
    return (
      <Screen title="Export data" onBack={() => setStep('summary')}>
        <PinGate onOpen={() => setStep('confirm')} />
      </Screen>
    );
  }
  if (step === 'confirm') {
    return (
      <Screen title="Export data" onBack={() => setStep('summary')}>
        {/* Not a dialog: iOS can't open the share sheet while one is closing. */}
        <Card title="Include your secrets?">
          <Text tone="muted">
            They will be readable by anyone who gets the file. Your PIN does not protect it.
          </Text>
          <Button label="Include secrets" hue="danger" onPress={handleShareWithSecrets} />
          <Button label="Cancel" look="dashed" onPress={() => setStep('summary')} />
        </Card>
      </Screen>
    );
  }

  const footer = (
    <>
      <Button label="Export" icon="share-outline" busy={isBusy} onPress={() => share(false)} />
      {hasSecrets && (
        <Button
          label="Export with secrets"
          look="plain"
          disabled={isBusy}
          onPress={() => setStep('pin')}
        />
      )}
    </>
  );
  return (
    <Screen title="Export data" query={query} footer={footer}>
      <Text tone="muted">
        One JSON file holds your records and settings. Save it somewhere safe and check that it is
        there: this phone has the only other copy.
      </Text>
      <Card title="In the file">
        {counts
          ?.filter(({ name }) => name !== 'secrets')
          .map(({ name, label, onPhone }) => (
            <LabeledValue key={name} label={label} value={onPhone} />
          ))}
        {hasSecrets && <LabeledValue label="Secrets" value="Left out" />}
      </Card>
    </Screen>
  );
}
