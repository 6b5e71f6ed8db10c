import { Suspense, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchBox } from './SearchBox';
import { Button } from '../../../components/UI/buttons/Button';
import { IconText } from '../../../components/UI/IconText';
import { pointText, type Point } from '../../../core/auto/coordinates';
import { isAccurate, type Position } from '../../../core/auto/detection';
import type { Place } from '../../../core/auto/places';
import type { MapFocus } from '../../../device/views/types';
import { useNativeViews } from '../../../hooks/useNativeViews';
import { usePositionRequest } from '../../../state/position';
import { RADIUS } from '../../../theme/tokens';
import { usePalette } from '../../../theme/useTheme';

const SPAN = { street: 0.012, city: 0.08 };

type Props = { pin: Point | null; radiusM: number; onChange: (pin: Point) => void };

export function OfficePicker({ pin, radiusM, onChange }: Props): ReactElement {
  const palette = usePalette();
  const { OfficeMap } = useNativeViews();
  const { locate, stopLocating, isLocating } = usePositionRequest();
  const [focus, setFocus] = useState<MapFocus | null>(pin && { ...pin, span: SPAN.street });
  const [doubt, setDoubt] = useState<string | null>(null);
  const howToPlace = OfficeMap
    ? 'Long-press the map on your office.'
    : 'Paste your office’s coordinates, or use your location when you are there.';

  function handlePlace(point: Point, newDoubt: string | null = null): void {
    stopLocating();
    onChange(point);
    setDoubt(newDoubt);
  }

  function goTo(point: Point, span: number, newDoubt: string | null = null): void {
    handlePlace(point, newDoubt);
    setFocus({ ...point, span });
  }

  const handlePickCity = (city: Place): void =>
    goTo(city, SPAN.city, `This is the centre of ${city.name}.`);
  const goToPhone = (position: Position): void =>
    goTo(position, SPAN.street, isAccurate(position) ? null : 'This position is only approximate.');

  return (
    <>
      <SearchBox onPickPlace={handlePickCity} onPickPoint={(point) => goTo(point, SPAN.street)} />
      {OfficeMap && (
        <View style={[styles.map, { backgroundColor: palette.sunken }]}>
          <Suspense>
            <OfficeMap
              pin={pin}
              radiusM={radiusM}
              focus={focus}
              color={palette.primary.ink}
              onLongPress={handlePlace}
            />
          </Suspense>
        </View>
      )}
      <IconText icon="location" text={pin ? `Pin at ${pointText(pin)}` : howToPlace} />
      {doubt && <IconText icon="warning" tone="warning" text={`${doubt} ${howToPlace}`} />}
      <Button
        label="Use my current location"
        icon="locate"
        look="dashed"
        busy={isLocating}
        onPress={() => locate(goToPhone)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 230, overflow: 'hidden', borderRadius: RADIUS.card },
});
