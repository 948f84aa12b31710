import { Button, type ButtonProps } from '@/components/ui/Button';
import { useDownload } from '@/hooks/files/useDownload';
import type { RemoteFile } from '@/services/files/types';
import { useOnline } from '@/stores/connection';

interface DownloadButtonProps extends Omit<ButtonProps, 'onPress' | 'busy'> {
  file: RemoteFile;
}

/** For a small file: shares it on a phone, saves it in a browser. */
export function DownloadButton({ file, disabled, ...button }: DownloadButtonProps) {
  const { get, progress } = useDownload();
  const online = useOnline();
  return (
    <Button
      variant="outline"
      icon="download"
      {...button}
      busy={progress !== null}
      disabled={disabled || !online}
      onPress={() => void get(file)}
    />
  );
}
