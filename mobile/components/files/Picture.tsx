import { Image } from 'expo-image';
import type { PictureProps } from './picture-props';

export function Picture({ uri, label, style, onLoad, onFailure }: PictureProps) {
  return (
    <Image
      testID="image-viewer"
      source={{ uri }}
      accessibilityLabel={label}
      contentFit="contain"
      // The library's own cache would outlast a sign-out.
      cachePolicy="none"
      onLoad={({ source }) => onLoad(source.width / source.height)}
      onError={onFailure}
      style={style}
    />
  );
}
