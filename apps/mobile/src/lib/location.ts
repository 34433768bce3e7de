import * as Location from 'expo-location';

export type Coordinates = { lat: number; lng: number };

/** Null if the user says no, or the phone can't tell. */
export async function currentCoordinates(): Promise<Coordinates | null> {
  try {
    if (!(await Location.requestForegroundPermissionsAsync()).granted)
      return null;
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced });
    return { lat: coords.latitude, lng: coords.longitude };
  }
  catch {
    return null;
  }
}
