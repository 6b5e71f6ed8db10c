import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ModeChoice } from '../../../components/ModeChoice';
import { IconText } from '../../../components/UI/IconText';
import { LinkRow } from '../../../components/UI/layout/Row';
import { Sheet } from '../../../components/UI/overlays/Sheet';
import type { Settings } from '../../../core/settings/settings';
import { useAutoMode, useAutoModeActions } from '../../../state/autoMode';

export function ModeRow({ mode }: { mode: Settings['mode'] }): ReactElement {
  const navigation = useNavigation();
  const { data } = useAutoMode();
  const { startSetup, turnOff } = useAutoModeActions();
  const [isOpen, setOpen] = useState(false);

  function handleChoose(next: Settings['mode']): void {
    setOpen(false);
    if (next === 'manual') turnOff();
    else if (mode === 'manual' && startSetup())
      navigation.navigate(data?.office ? 'AutoSetup' : 'Office');
  }

  return (
    <>
      <LinkRow
        icon="navigate"
        label="Mode"
        value={mode === 'auto' ? 'Auto' : 'Manual'}
        hint={data?.notice === 'setupUnfinished' ? 'Auto mode isn’t set up yet.' : undefined}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title="Tracking mode" onClose={() => setOpen(false)}>
          <ModeChoice value={mode} onChange={handleChoose} />
          {!data?.office && (
            <IconText icon="location" text="Auto starts with placing your office." />
          )}
        </Sheet>
      )}
    </>
  );
}
