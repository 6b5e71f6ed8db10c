import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Field } from '../../../components/UI/forms/Field';
import { CheckRow, LinkRow } from '../../../components/UI/layout/Row';
import { Sheet } from '../../../components/UI/overlays/Sheet';
import { Text } from '../../../components/UI/Text';
import { findAreas } from '../../../core/holidays/lists';

const MAX_SHOWN = 60;

type Props = {
  label: string;
  areas: Record<string, { name: string }>;
  code: string | null;
  onChange: (code: string) => void;
};

export function AreaRow({ label, areas, code, onChange }: Props): ReactElement {
  const [query, setQuery] = useState<string | null>(null);
  const matches = query === null ? [] : findAreas(areas, query);

  function choose(chosen: string): void {
    setQuery(null);
    if (chosen !== code) onChange(chosen);
  }

  return (
    <>
      <LinkRow
        label={label}
        value={areas[code ?? '']?.name ?? 'Choose'}
        onPress={() => setQuery('')}
      />
      {query !== null && (
        <Sheet title={label} onClose={() => setQuery(null)}>
          <Field label="Search" autoCorrect={false} value={query} onChangeText={setQuery} />
          <View role="radiogroup">
            {matches.slice(0, MAX_SHOWN).map((area) => (
              <CheckRow
                key={area.code}
                role="radio"
                label={area.name}
                checked={area.code === code}
                onPress={() => choose(area.code)}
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
