import type { ReactElement } from 'react';

import { Button } from '../../../components/UI/buttons/Button';
import { EmptyState } from '../../../components/UI/feedback/EmptyState';
import { Group } from '../../../components/UI/layout/Group';
import { Row } from '../../../components/UI/layout/Row';
import { Screen } from '../../../components/UI/layout/Screen';
import { Text } from '../../../components/UI/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFilePicker, type Picked } from '../../../state/importFile';

type Props = {
  /** Why the last file was refused. */
  refusal: string | undefined;
  onPicked: (picked: Picked) => void;
  onPaste: () => void;
};

export function ChooseSource({ refusal, onPicked, onPaste }: Props): ReactElement {
  const { isBusy, pick } = useFilePicker();
  useAnnouncement(refusal);

  const footer = (
    <>
      <Button label="Choose a file" busy={isBusy} onPress={() => pick(onPicked)} />
      <Button label="Paste rows" look="plain" disabled={isBusy} onPress={onPaste} />
    </>
  );

  return (
    <Screen title="Import data" footer={footer}>
      {refusal ? (
        <EmptyState
          icon="warning-outline"
          hue="danger"
          message={refusal}
          detail="Nothing was changed."
        />
      ) : (
        <>
          <Group caption="Lanyard can read">
            <Row
              icon="grid"
              label="A spreadsheet"
              hint="A CSV file or pasted rows, with a column of dates"
            />
            <Row
              icon="calendar"
              label="A calendar"
              hint="An ICS file of holidays, leave or office days"
            />
            <Row icon="archive" label="A Lanyard backup" hint="The file from Export data" />
          </Group>
          <Text tone="muted">You’ll see what it holds before anything changes.</Text>
        </>
      )}
    </Screen>
  );
}
