import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEFAULT_PORT = 3000;

function defaultOrigin(): string {
  if (Platform.OS === 'web') return window.location.origin;
  const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${developmentHost}:${DEFAULT_PORT}`;
}

const configured: unknown = Constants.expoConfig?.extra?.apiUrl;

/** Where the server is, without `/api`. API_URL may be given with or without it. */
export const serverOrigin =
  typeof configured === 'string' && configured ? configured.replace(/(\/api)?\/*$/, '') : defaultOrigin();
