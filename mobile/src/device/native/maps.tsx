import { Linking, Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { darkPalette, lightPalette } from '@klarzeit/common';
import type { MapDestination, Maps, SiteMapProps } from '../Device';

const metersPerLatitudeDegree = 111_195;
const visibleRadiusCount = 3;
const circleFillAlpha = '26';

function SiteMap({ lat, lng, radiusM, isDark }: SiteMapProps) {
  const center = { latitude: lat, longitude: lng };
  const span = (radiusM * visibleRadiusCount) / metersPerLatitudeDegree;
  const { primary } = isDark ? darkPalette : lightPalette;
  return (
    <View style={StyleSheet.absoluteFill} pointerEvents="none">
      <MapView
        // The colour scheme applies only when the map is created.
        key={String(isDark)}
        style={StyleSheet.absoluteFill}
        provider={PROVIDER_GOOGLE}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        region={{ ...center, latitudeDelta: span, longitudeDelta: span }}
        showsUserLocation={false}
        toolbarEnabled={false}
      >
        <Circle
          center={center}
          radius={radiusM}
          strokeWidth={2}
          strokeColor={primary}
          fillColor={primary + circleFillAlpha}
        />
        <Marker coordinate={center} pinColor={primary} />
      </MapView>
    </View>
  );
}

function getMapUrl({ address, lat, lng }: MapDestination): string {
  // Android ends the label at a parenthesis, which encodeURIComponent leaves alone.
  const query = encodeURIComponent(address).replace(/\(/g, '%28').replace(/\)/g, '%29');
  const hasCoordinates = lat !== null && lng !== null;
  if (Platform.OS === 'ios') {
    return `https://maps.apple.com/?q=${query}${hasCoordinates ? `&ll=${lat},${lng}` : ''}`;
  }
  return hasCoordinates ? `geo:0,0?q=${lat},${lng}(${query})` : `geo:0,0?q=${query}`;
}

export function createMaps(apiKey: string | undefined): Maps {
  return {
    // A Google map that mounts without a key crashes the app.
    SiteMap: apiKey ? SiteMap : null,
    async openDestination(destination) {
      await Linking.openURL(getMapUrl(destination));
    },
  };
}
