/** Material colours. three.js converts each sRGB value to the linear space used for shading. */
import { Color } from 'three';

export const PALETTE = {
  backdrop: new Color('#EFF6FF'),
  mat: new Color('#AFC9EE'),
  matEdge: new Color('#87A2CE'),
  top: new Color('#2563EB'),
  leggings: new Color('#243045'),
  skin: new Color('#DDAB8C'),
  lips: new Color('#C47F6E'),
  hair: new Color('#3D2B25'),
};
