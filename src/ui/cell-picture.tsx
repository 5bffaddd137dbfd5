import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CellPictureProps } from './cell-picture-props';

export function CellPicture({ uri, fit, blur, onError }: CellPictureProps): ReactElement {
  return (
    <Image
      source={uri}
      recyclingKey={uri}
      alt=""
      onError={onError}
      cachePolicy="memory"
      contentFit={fit}
      contentPosition={fit === 'cover' ? 'top' : 'center'}
      blurRadius={blur}
      style={StyleSheet.absoluteFill}
    />
  );
}
