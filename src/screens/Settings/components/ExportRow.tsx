import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LinkRow } from '../../../components/UI/layout/Row';
import { useTimestampText } from '../../../hooks/useTimestampText';
import { useLastBackupAt } from '../../../state/backupStatus';

export function ExportRow(): ReactElement {
  const navigation = useNavigation();
  const timestampText = useTimestampText();
  const { data: madeAt, readFailed } = useLastBackupAt();
  // A cancelled share sheet looks like a saved file, and version 1 noted no backups.
  const lastBackup = madeAt ? `Last backup started ${timestampText(madeAt)}` : 'No backup recorded';

  return (
    <LinkRow
      icon="share-outline"
      hue="secondary"
      label="Export data"
      hint={readFailed ? undefined : lastBackup}
      onPress={() => navigation.navigate('Export')}
    />
  );
}
