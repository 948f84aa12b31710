import type { PictureProps } from './picture-props';

/** The browser's own element, which spares every start the image library's code. */
export function Picture({ uri, label, style, onLoad, onFailure }: PictureProps) {
  return (
    <img
      src={uri}
      alt={label}
      onLoad={({ currentTarget: image }) => onLoad(image.naturalWidth / image.naturalHeight)}
      onError={onFailure}
      style={style}
    />
  );
}
