import { useState, type ReactElement } from 'react';

import { BackupImport } from './components/BackupImport';
import { ChooseSource } from './components/ChooseSource';
import { DaysImport } from './components/DaysImport';
import { PasteRows } from './components/PasteRows';
import { DiscardGuard } from '../../components/UI/forms/DiscardGuard';
import type { Picked } from '../../state/importFile';

export default function ImportScreen(): ReactElement {
  const [picked, setPicked] = useState<Picked | null>(null);
  /** Null unless the user has chosen to paste. It stays while its preview is open. */
  const [pasted, setPasted] = useState<string | null>(null);
  const [isDone, setDone] = useState(false);

  const handleDone = (): void => setDone(true);

  function currentStep(): ReactElement {
    if (picked?.type === 'backup')
      return <BackupImport backup={picked.backup} previews={picked.previews} onDone={handleDone} />;
    if (picked?.type === 'days')
      return (
        <DaysImport source={picked.source} onBack={() => setPicked(null)} onDone={handleDone} />
      );
    if (pasted !== null)
      return (
        <PasteRows
          text={pasted}
          onChange={setPasted}
          onCancel={() => setPasted(null)}
          onParsed={(source) => setPicked({ type: 'days', source })}
        />
      );
    return (
      <ChooseSource refusal={picked?.message} onPicked={setPicked} onPaste={() => setPasted('')} />
    );
  }

  return (
    <>
      {currentStep()}
      <DiscardGuard hasChanges={Boolean(pasted)} isDone={isDone} />
    </>
  );
}
