import type { ReactElement } from 'react';

import { Button } from '../../../components/UI/Button';
import { ConfirmedButton } from '../../../components/UI/ConfirmedButton';
import type { ImportMode } from '../../../state/backup';

export function MergeOrReplace({
  isBusy,
  onChoose,
}: {
  isBusy: boolean;
  onChoose: (mode: ImportMode) => void;
}): ReactElement {
  return (
    <>
      <Button
        label={isBusy ? 'Importing' : 'Merge'}
        busy={isBusy}
        onPress={() => onChoose('merge')}
      />
      {!isBusy && (
        <ConfirmedButton
          label="Replace"
          question="Replace this phone’s data?"
          consequence="Records that are not in the file will be deleted. You can’t undo this."
          verb="Replace"
          onConfirm={() => onChoose('replace')}
        />
      )}
    </>
  );
}
