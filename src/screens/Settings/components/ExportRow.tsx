import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LinkRow } from '../../../components/UI/Row';
import { useWhenText } from '../../../hooks/useWhenText';
import { useLastBackupAt } from '../../../state/backupStatus';

export function ExportRow(): ReactElement {
  const navigation = useNavigation();
  const whenText = useWhenText();
  const { data: madeAt, readFailed } = useLastBackupAt();
  const lastBackup = madeAt ? `Last backup: ${whenText(madeAt)}` : 'No backup yet';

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
