import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Field } from '../../../components/UI/forms/Field';
import { IconText } from '../../../components/UI/IconText';
import { Group } from '../../../components/UI/layout/Group';
import { LinkRow } from '../../../components/UI/layout/Row';
import { parseCoordinates, pointText, type Point } from '../../../core/auto/coordinates';
import { findLink, parseMapLink } from '../../../core/auto/mapLinks';
import type { Place } from '../../../core/auto/places';
import { useServices } from '../../../state/services';
import { useIsOnline } from '../useIsOnline';

const NO_PLACE =
  'No match. Addresses aren’t searched: type your city, or paste a Maps link or coordinates such as 53.481, -2.237.';
const NO_POINT =
  'That link holds no coordinates. In your maps app, long-press the office and copy its coordinates.';

type Props = { onPickPlace: (place: Place) => void; onPickPoint: (point: Point) => void };

export function SearchBox({ onPickPlace, onPickPoint }: Props): ReactElement {
  const { search } = useServices().places;
  const isOnline = useIsOnline();
  const [query, setQuery] = useState('');
  const link = findLink(query);
  const point = link ? parseMapLink(link) : parseCoordinates(query);
  const isSearching = query.trim() !== '' && !point;
  const places = isSearching && !link ? search(query) : [];

  function endSearch(): void {
    Keyboard.dismiss();
    setQuery('');
  }

  function handlePickPlace(place: Place): void {
    endSearch();
    onPickPlace(place);
  }

  function handlePickPoint(picked: Point): void {
    endSearch();
    onPickPoint(picked);
  }

  return (
    <>
      <Field
        label="Search"
        placeholder="City, coordinates or Maps link"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={2000}
        value={query}
        onChangeText={setQuery}
      />
      {point && (
        <Group>
          <LinkRow
            label={pointText(point)}
            hint="Place the pin at these coordinates"
            onPress={() => handlePickPoint(point)}
          />
        </Group>
      )}
      {!isOnline && <IconText icon="cloud-offline-outline" text="Search unavailable offline" />}
      {places.length > 0 && (
        <Group caption={isOnline ? undefined : 'Places stored on this phone'}>
          {places.map((place, rank) => (
            <LinkRow
              key={rank}
              label={place.name}
              hint={place.region}
              onPress={() => handlePickPlace(place)}
            />
          ))}
        </Group>
      )}
      {isSearching && places.length === 0 && (
        <IconText icon="search" text={link ? NO_POINT : NO_PLACE} />
      )}
    </>
  );
}
