import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Field } from '../../../components/UI/forms/Field';
import { CheckRow, LinkRow } from '../../../components/UI/layout/Row';
import { Sheet } from '../../../components/UI/overlays/Sheet';
import { Text } from '../../../components/UI/Text';
import { findAreas, type AreaMatch, type Areas } from '../../../core/holidays/areas';

const MAX_SHOWN = 60;

type Props = {
  label: string;
  areas: Areas;
  /** A choice that stays at the top of the list. */
  pinned?: AreaMatch;
  code: string | null;
  onChange: (match: AreaMatch) => void;
};

export function AreaRow({ label, areas, pinned, code, onChange }: Props): ReactElement {
  const [query, setQuery] = useState<string | null>(null);
  const matches = query === null ? [] : findAreas(areas, query);
  const shown = [...(pinned ? [pinned] : []), ...matches.slice(0, MAX_SHOWN)];
  const current = code === pinned?.code ? pinned : areas[code ?? ''];
  const isCurrent = (match: AreaMatch): boolean => match.code === code && !match.region;

  function handleChoose(match: AreaMatch): void {
    setQuery(null);
    if (!isCurrent(match)) onChange(match);
  }

  return (
    <>
      <LinkRow label={label} value={current?.name ?? 'Choose'} onPress={() => setQuery('')} />
      {query !== null && (
        <Sheet title={label} onClose={() => setQuery(null)}>
          <Field label="Search" autoCorrect={false} value={query} onChangeText={setQuery} />
          <View role="radiogroup">
            {shown.map((area) => (
              <CheckRow
                key={area.code}
                role="radio"
                label={area.name}
                hint={area.region?.name}
                checked={isCurrent(area)}
                onPress={() => handleChoose(area)}
              />
            ))}
          </View>
          {matches.length === 0 && <Text tone="muted">No match.</Text>}
          {matches.length > MAX_SHOWN && <Text tone="muted">Search to see the rest.</Text>}
        </Sheet>
      )}
    </>
  );
}
