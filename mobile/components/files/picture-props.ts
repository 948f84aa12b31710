export interface PictureProps {
  uri: string;
  label: string;
  style: { width: number; aspectRatio: number; backgroundColor: string };
  onLoad: (aspectRatio: number) => void;
  onFailure: () => void;
}
