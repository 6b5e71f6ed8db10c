import { useState, type ReactElement } from 'react';

import { Button } from '../../components/UI/buttons/Button';

const STEP = 50;

/** A file's lists can run to thousands, so only their start is drawn until more is asked for. */
export function useShowMore<Item>(
  items: Item[],
  atFirst: number,
  label: string,
): { shown: Item[]; moreButton: ReactElement | false } {
  const [limit, setLimit] = useState(atFirst);
  return {
    shown: items.slice(0, limit),
    moreButton: items.length > limit && (
      <Button label={label} look="plain" small onPress={() => setLimit(limit + STEP)} />
    ),
  };
}
