import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Field } from '../../../components/UI/Field';
import { Group } from '../../../components/UI/Group';
import { Remark } from '../../../components/UI/Remark';
import { LinkRow } from '../../../components/UI/Row';
import { parseCoordinates, type Point } from '../../../core/auto/coordinates';
import type { Place } from '../../../core/auto/places';
import { useOfficeFinder } from '../../../state/officeFinder';

type Props = { onPickPlace: (place: Place) => void; onPickPoint: (point: Point) => void };

export function SearchBox({ onPickPlace, onPickPoint }: Props): ReactElement {
  const { search, isOnline } = useOfficeFinder();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '' && !parseCoordinates(query);
  const places = isSearching ? search(query) : [];

  function edit(text: string): void {
    setQuery(text);
    const typed = parseCoordinates(text);
    // Deleting the text passes through shorter coordinates, which must not move the pin.
    if (typed && !query.startsWith(text)) onPickPoint(typed);
  }

  function pick(place: Place): void {
    Keyboard.dismiss();
    setQuery('');
    onPickPlace(place);
  }

  return (
    <>
      <Field
        label="Search"
        placeholder="A city, or paste coordinates"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={100}
        value={query}
        onChangeText={edit}
      />
      {!isOnline && <Remark icon="cloud-offline-outline" text="Search unavailable offline" />}
      {places.length > 0 && (
        <Group caption={isOnline ? undefined : 'Places stored on this phone'}>
          {places.map((place, rank) => (
            <LinkRow
              key={rank}
              label={place.name}
              hint={place.region}
              onPress={() => pick(place)}
            />
          ))}
        </Group>
      )}
      {isSearching && places.length === 0 && (
        <Remark
          icon="search"
          text="No match. Try a larger city nearby, or coordinates such as 53.481, -2.237."
        />
      )}
    </>
  );
}
