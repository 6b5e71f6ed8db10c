import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '../../../components/UI/feedback/Banner';
import { useDismissBackupOffer } from '../../../state/backupStatus';

export function BackupOffer(): ReactElement {
  const navigation = useNavigation();
  const dismiss = useDismissBackupOffer();

  function handleBackUp(): void {
    dismiss();
    navigation.navigate('Export');
  }

  return (
    <Banner
      icon="share-outline"
      hue="secondary"
      title="Recent days have no backup."
      action={{ label: 'Back up', onPress: handleBackUp }}
      onDismiss={dismiss}
    />
  );
}
