/** Frames a clip and renders its frames. */
import { MathUtils, Vector3 } from 'three';
import { fitCamera, orbitCamera } from './camera.ts';
import { drawFrame } from './frame.ts';
import { computeLighting } from './lighting.ts';
import type { Figure } from '../figure/figure.ts';
import { Y_AXIS } from '../figure/skeleton.ts';
import { type Clip, listDistinctTimes, sampleClip } from '../motion/clips.ts';

const FRAMING_SAMPLE_RATE = { entry: 4, hold: 0.8, flow: 2 };
const FRAMING_VERTEX_STRIDE = 12;

/** Returns points of the mat and the figure over the whole clip, relative to the orbiting camera. */
function collectFramingPoints(figure: Figure, clip: Clip): Vector3[] {
  const { x, z } = clip.stage.matHalfSize;
  return listDistinctTimes(clip, FRAMING_SAMPLE_RATE[clip.kind]).flatMap((time) => {
    const { blend, azimuthOffset } = sampleClip(clip, time);
    const { positions } = figure.poseCage(blend);
    const points = [-x, x].flatMap((cornerX) =>
      [-z, z].map((cornerZ) => new Vector3(cornerX, 0, cornerZ)),
    );
    for (let offset = 0; offset < positions.length; offset += FRAMING_VERTEX_STRIDE * 3) {
      points.push(new Vector3().fromArray(positions, offset));
    }
    return points.map((point) => point.applyAxisAngle(Y_AXIS, MathUtils.degToRad(-azimuthOffset)));
  });
}

/** Returns a function that renders the frame at `time` seconds as packed RGB. */
export function createClipRenderer(figure: Figure, clip: Clip): (time: number) => Buffer {
  const { stage } = clip;
  const camera = fitCamera(stage.camera, collectFramingPoints(figure, clip));
  // Lighting is view-independent, and a held pose moves too little to change it.
  const holdLighting =
    clip.kind === 'hold'
      ? computeLighting(figure.poseCage(sampleClip(clip, 0).blend), stage)
      : undefined;
  return function renderFrame(time) {
    const { blend, azimuthOffset } = sampleClip(clip, time);
    const cage = figure.poseCage(blend);
    const lighting = holdLighting ?? computeLighting(cage, stage);
    const surface = figure.createSurface(cage, lighting.vertexLight);
    return drawFrame({ figure, surface, lighting, stage }, orbitCamera(camera, azimuthOffset));
  };
}
