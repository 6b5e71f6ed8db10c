import type { ReactElement } from 'react';

import { Button } from '../../../components/UI/buttons/Button';
import { ConfirmedButton } from '../../../components/UI/buttons/ConfirmedButton';

export function MergeOrReplace({
  isBusy,
  onMerge,
  onReplace,
}: {
  isBusy: boolean;
  onMerge: () => void;
  onReplace: () => void;
}): ReactElement {
  return (
    <>
      <Button label={isBusy ? 'Importing' : 'Merge'} busy={isBusy} onPress={onMerge} />
      {!isBusy && (
        <ConfirmedButton
          label="Replace"
          question="Replace this phone’s data?"
          consequence="Records that are not in the file will be deleted. You can’t undo this."
          verb="Replace"
          onConfirm={onReplace}
        />
      )}
    </>
  );
}
