// The browser's own elements take the same props, and cost a list far less than react-native-svg's wrappers.
export const Svg = 'svg';
export const G = 'g';
export const Path = 'path';
