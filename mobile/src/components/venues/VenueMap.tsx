import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { colors } from '@/theme';
import { degreesAcross, type VenueMapProps } from './mapProps';

export function VenueMap({ centre, radiusKm, venues, selectedId, onSelect }: VenueMapProps): ReactElement {
  const middle = { latitude: centre.lat, longitude: centre.lng };
  const span = degreesAcross(radiusKm * 2.2, centre);
  return (
    <MapView
      // A new search area moves the map; anything else leaves it where the player dragged it.
      key={`${centre.lat} ${centre.lng} ${radiusKm}`}
      style={styles.map}
      initialRegion={{ ...middle, latitudeDelta: span.lat, longitudeDelta: span.lng }}
      toolbarEnabled={false}
    >
      <Circle center={middle} radius={radiusKm * 1000} strokeColor={colors.green} />
      {venues.map(({ id, name, lat, lng }) => (
        <Marker
          key={id}
          title={name}
          coordinate={{ latitude: lat, longitude: lng }}
          pinColor={id === selectedId ? colors.gold : colors.green}
          onPress={() => onSelect(id)}
        />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { width: '100%', aspectRatio: 1 } });
