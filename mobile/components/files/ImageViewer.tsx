import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useTheme } from '@/styles/theme';
import { Picture } from './Picture';

interface ImageViewerProps {
  uri: string;
  label: string;
  /** 1 fits the width. */
  zoom: number;
  onFailure: () => void;
}

const A4_PROPORTION = 210 / 297;

export function ImageViewer({ uri, label, zoom, onFailure }: ImageViewerProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [aspectRatio, setAspectRatio] = useState(A4_PROPORTION);
  return (
    <View
      style={{ flex: 1, backgroundColor: colors.panel }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <ScrollView>
        <ScrollView horizontal>
          <Picture
            uri={uri}
            label={label}
            onLoad={setAspectRatio}
            onFailure={onFailure}
            style={{ width: width * zoom, aspectRatio, backgroundColor: colors.paper }}
          />
        </ScrollView>
      </ScrollView>
    </View>
  );
}
