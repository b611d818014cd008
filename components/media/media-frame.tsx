import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { MEDIA_ASPECT_RATIO, RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

export type MediaFrameProps = ViewProps & {
  /** `hero` and `thumbnail` are 4:3 with rounded corners; the caller sizes `custom`. */
  shape: 'hero' | 'thumbnail' | 'custom';
};

/** Continues the backdrop of a clip or poster to its own edges, and dims it in the dark theme. */
export function MediaFrame({ shape, style, children, ...props }: MediaFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.frame, styles[shape], style]} {...props}>
      {children}
      <View style={styles.overlay} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.mediaBackground },
  hero: { width: '100%', aspectRatio: MEDIA_ASPECT_RATIO, borderRadius: RADII.media },
  thumbnail: { width: 72, aspectRatio: MEDIA_ASPECT_RATIO, borderRadius: RADII.thumbnail },
  custom: {},
  overlay: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    backgroundColor: colors.mediaOverlay,
  },
}));
