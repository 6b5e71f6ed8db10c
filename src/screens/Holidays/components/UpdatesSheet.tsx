import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/UI/buttons/Button';
import { Divider } from '../../../components/UI/layout/Divider';
import { CheckRow } from '../../../components/UI/layout/Row';
import { Sheet } from '../../../components/UI/overlays/Sheet';
import type { ListUpdate } from '../../../core/holidays/updates';
import { toggleItem } from '../../../core/input/toggle';
import { countOf } from '../../../core/wording/amounts';
import { datesByYear } from '../../../core/wording/holidays';
import { useHolidayActions } from '../../../state/holidays';
import { useLocale } from '../../../state/stores';

type Props = { updates: ListUpdate[]; onClose: () => void };

function labelOf({ action, name }: ListUpdate): string {
  return `${action === 'add' ? 'Add' : 'Remove'} ${name}`;
}

export function UpdatesSheet({ updates, onClose }: Props): ReactElement {
  const locale = useLocale();
  const { reviewList } = useHolidayActions();
  const [ticked, setTicked] = useState<string[]>([]);
  const accepted = updates.filter((update) => ticked.includes(labelOf(update)));
  const declined = updates.filter((update) => !accepted.includes(update));

  function handleSave(): void {
    if (reviewList(accepted, declined)) onClose();
  }

  return (
    <Sheet
      title="Update holidays"
      subtitle="Tick the changes that you want. Past days stay as they are."
      onClose={onClose}
    >
      <View>
        {updates.length > 1 && (
          <>
            <CheckRow
              role="checkbox"
              label="All changes"
              checked={declined.length === 0}
              onPress={() => setTicked(declined.length === 0 ? [] : updates.map(labelOf))}
            />
            <Divider inset={12} />
          </>
        )}
        {updates.map((update) => (
          <CheckRow
            key={labelOf(update)}
            role="checkbox"
            label={labelOf(update)}
            hint={datesByYear(update.days, locale).join('\n')}
            checked={accepted.includes(update)}
            onPress={() => setTicked(toggleItem(ticked, labelOf(update)))}
          />
        ))}
      </View>
      <Button
        label={
          accepted.length === 0 ? 'Keep my days' : `Make ${countOf(accepted.length, 'change')}`
        }
        onPress={handleSave}
      />
    </Sheet>
  );
}
