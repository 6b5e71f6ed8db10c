import { useState, type ReactElement } from 'react';

import { Comparison } from './Comparison';
import { MergeOrReplace } from './MergeOrReplace';
import { MergeOutcome } from './MergeOutcome';
import { PinGate } from '../../../components/pin/PinGate';
import { Group } from '../../../components/UI/layout/Group';
import { SwitchRow } from '../../../components/UI/layout/Row';
import { Screen } from '../../../components/UI/layout/Screen';
import { Text } from '../../../components/UI/Text';
import type { Backup } from '../../../core/backup/format';
import type { MergePreviews } from '../../../core/backup/preview';
import { useBackupActions, useRecordCounts, type ImportMode } from '../../../state/backup';

const TITLE = 'Import data';

type Props = { backup: Backup; previews: MergePreviews; onDone: () => void };

export function BackupImport({ backup, previews, onDone }: Props): ReactElement {
  const query = useRecordCounts();
  const { isBusy, restore } = useBackupActions();
  const [awaitingPin, setAwaitingPin] = useState<ImportMode | null>(null);
  const [restoresDeleted, setRestoresDeleted] = useState(false);

  async function runImport(mode: ImportMode): Promise<void> {
    setAwaitingPin(null);
    if (await restore(backup, mode)) onDone();
  }

  if (awaitingPin) {
    return (
      <Screen title={TITLE} onBack={() => setAwaitingPin(null)}>
        <Text tone="muted">The file holds secrets. They go behind this phone’s PIN.</Text>
        <PinGate onOpen={() => runImport(awaitingPin)} />
      </Screen>
    );
  }

  const choose = (mode: ImportMode): unknown =>
    backup.secrets.length > 0 ? setAwaitingPin(mode) : runImport(mode);
  return (
    <Screen
      title={TITLE}
      query={query}
      footer={
        <MergeOrReplace
          isBusy={isBusy}
          onMerge={() => choose(restoresDeleted ? 'mergeWithDeleted' : 'merge')}
          onReplace={() => choose('replace')}
        />
      }
    >
      <MergeOutcome
        {...(restoresDeleted && previews.restoring ? previews.restoring : previews.usual)}
      />
      {previews.restoring && (
        <Group>
          <SwitchRow
            label="Bring them back"
            hint="Records that you deleted after this backup was made"
            value={restoresDeleted}
            onChange={setRestoresDeleted}
          />
        </Group>
      )}
      <Comparison backup={backup} counts={query.data ?? []} />
    </Screen>
  );
}
