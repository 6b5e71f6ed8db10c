import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, type Region } from 'react-native-maps';

import type { MapFocus, OfficeMapProps } from './types';

function regionOf({ lat, lon, span }: MapFocus): Region {
  return { latitude: lat, longitude: lon, latitudeDelta: span, longitudeDelta: span };
}

export default function OfficeMap({
  pin,
  radiusM,
  focus,
  color,
  onLongPress,
}: OfficeMapProps): ReactElement {
  const map = useRef<MapView>(null);
  const [isReady, setReady] = useState(false);
  const center = pin && { latitude: pin.lat, longitude: pin.lon };

  useEffect(() => {
    if (isReady && focus) map.current?.animateToRegion(regionOf(focus));
  }, [isReady, focus]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={focus ? regionOf(focus) : undefined}
      toolbarEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setReady(true)}
      onLongPress={({ nativeEvent: { coordinate } }) =>
        onLongPress({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
    >
      {center && <Marker coordinate={center} pinColor={color} />}
      {center && (
        <Circle
          center={center}
          radius={radiusM}
          strokeColor={color}
          strokeWidth={2}
          fillColor={`${color}33`}
        />
      )}
    </MapView>
  );
}
