import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '../../../components/UI/buttons/Button';
import { Group } from '../../../components/UI/layout/Group';

type Props<Item> = {
  caption: string;
  items: Item[];
  /** What the items are, for the button that shows more of them: "weeks". */
  plural: string;
  pageSize: number;
  firstRow?: ReactNode;
  renderItem: (item: Item) => ReactNode;
};

/** Draws a page of its items at a time, so that five years open as fast as a month. */
export function LongGroup<Item>({
  caption,
  items,
  plural,
  pageSize,
  firstRow,
  renderItem,
}: Props<Item>): ReactElement | null {
  const [shown, setShown] = useState(pageSize);
  if (items.length === 0) return null;

  return (
    <Group caption={caption}>
      {firstRow}
      {items.slice(0, shown).map(renderItem)}
      {items.length > shown && (
        <Button
          label={`Show more ${plural}`}
          look="plain"
          onPress={() => setShown(shown + pageSize)}
        />
      )}
    </Group>
  );
}
