import { useEffect, useState, type ReactElement } from 'react';

import { Comparison } from './components/Comparison';
import { MergeOrReplace } from './components/MergeOrReplace';
import { MergeOutcome } from './components/MergeOutcome';
import { PinGate } from '../../components/pin/PinGate';
import { Button } from '../../components/UI/buttons/Button';
import { EmptyState } from '../../components/UI/feedback/EmptyState';
import { Group } from '../../components/UI/layout/Group';
import { SwitchRow } from '../../components/UI/layout/Row';
import { Screen } from '../../components/UI/layout/Screen';
import { Text } from '../../components/UI/Text';
import type { Backup } from '../../core/backup/format';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { StackProps } from '../../navigation/routes';
import {
  useBackupActions,
  useRecordCounts,
  type ImportMode,
  type Picked,
} from '../../state/backup';

const TITLE = 'Import data';

export default function ImportScreen({ navigation }: StackProps<'Import'>): ReactElement {
  const query = useRecordCounts();
  const { isBusy, pick, restore } = useBackupActions();
  const [picked, setPicked] = useState<Picked | null>(null);
  const [awaitingPin, setAwaitingPin] = useState<ImportMode | null>(null);
  const [restoresDeleted, setRestoresDeleted] = useState(false);
  const [isDone, setDone] = useState(false);

  useAnnouncement(picked?.refusal);
  // An effect, because an import that ends onboarding has already closed this screen.
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  async function runImport(backup: Backup, mode: ImportMode): Promise<void> {
    setAwaitingPin(null);
    if (await restore(backup, mode)) setDone(true);
  }

  if (!picked?.backup) {
    return (
      <Screen
        title={TITLE}
        footer={<Button label="Choose a file" busy={isBusy} onPress={() => pick(setPicked)} />}
      >
        {picked ? (
          <EmptyState
            icon="warning-outline"
            hue="danger"
            message={picked.refusal}
            detail="Nothing was changed."
          />
        ) : (
          <EmptyState
            icon="download-outline"
            message="Choose a Lanyard backup"
            detail="You’ll see what it holds before anything changes."
          />
        )}
      </Screen>
    );
  }

  const { backup, previews } = picked;
  if (awaitingPin) {
    return (
      <Screen title={TITLE} onBack={() => setAwaitingPin(null)}>
        <Text tone="muted">The file holds secrets. They go behind this phone’s PIN.</Text>
        <PinGate onOpen={() => runImport(backup, awaitingPin)} />
      </Screen>
    );
  }

  const choose = (mode: ImportMode): unknown =>
    backup.secrets.length > 0 ? setAwaitingPin(mode) : runImport(backup, mode);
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
