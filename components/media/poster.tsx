import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MediaFrame, type MediaFrameProps } from '@/components/media/media-frame';
import { POSTERS } from '@/constants/posters';

type Props = Pick<MediaFrameProps, 'shape' | 'style'> & {
  posterKey: string;
  contentFit?: 'contain' | 'cover';
};

export function Poster({ posterKey, contentFit = 'contain', ...frameProps }: Props): ReactNode {
  return (
    <MediaFrame aria-hidden {...frameProps}>
      <Image source={POSTERS[posterKey]} contentFit={contentFit} style={styles.image} />
    </MediaFrame>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, alignSelf: 'stretch' },
});
