import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Field } from '../../../components/UI/Field';
import { Group } from '../../../components/UI/Group';
import { Remark } from '../../../components/UI/Remark';
import { LinkRow } from '../../../components/UI/Row';
import { parseCoordinates, pointText, type Point } from '../../../core/auto/coordinates';
import type { Place } from '../../../core/auto/places';
import { usePinFinder } from '../../../state/pinFinder';

type Props = { onPickPlace: (place: Place) => void; onPickPoint: (point: Point) => void };

export function SearchBox({ onPickPlace, onPickPoint }: Props): ReactElement {
  const { search, isOnline } = usePinFinder();
  const [query, setQuery] = useState('');
  const point = parseCoordinates(query);
  const isSearching = query.trim() !== '' && !point;
  const places = isSearching ? search(query) : [];

  function pick(choose: () => void): void {
    Keyboard.dismiss();
    setQuery('');
    choose();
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
        onChangeText={setQuery}
      />
      {!isOnline && <Remark icon="cloud-offline-outline" text="Search unavailable offline" />}
      {point && (
        <Group>
          <LinkRow
            icon="pin"
            label="Place the pin here"
            hint={pointText(point)}
            onPress={() => pick(() => onPickPoint(point))}
          />
        </Group>
      )}
      {places.length > 0 && (
        <Group caption={isOnline ? undefined : 'Places stored on this phone'}>
          {places.map((place, rank) => (
            <LinkRow
              key={rank}
              label={place.name}
              hint={place.region}
              onPress={() => pick(() => onPickPlace(place))}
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
