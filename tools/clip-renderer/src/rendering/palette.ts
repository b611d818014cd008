/** Material colours. three.js converts each sRGB value to the linear space used for shading. */
import { Color } from 'three';

export const PALETTE = {
  backdrop: new Color('#EFF6FF'),
  mat: new Color('#AFC9EE'),
  matEdge: new Color('#87A2CE'),
  top: new Color('#2563EB'),
  leggings: new Color('#263349'),
  skin: new Color('#E2B092'),
  cheeks: new Color('#E29A86'),
  lips: new Color('#CB7C70'),
  hair: new Color('#422D25'),
  lashes: new Color('#241815'),
  sclera: new Color('#F4EEEA'),
  iris: new Color('#6B452C'),
  pupil: new Color('#120C0A'),
};
