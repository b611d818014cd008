/** Frames and lights a clip, and renders its frames. */
import { MathUtils, Vector3 } from 'three';
import type { Figure } from '../figure/figure.ts';
import { computeNormals } from '../figure/geometry.ts';
import { Y_AXIS } from '../figure/skeleton.ts';
import { type Clip, sampleClip } from '../motion/clips.ts';
import { sumDurations } from '../motion/timeline.ts';
import { fitCamera, orbitCamera } from './camera.ts';
import { createFloorShader } from './floor-shader.ts';
import { drawFrame } from './frame.ts';
import { computeLighting } from './lighting.ts';

const { degToRad } = MathUtils;

/** Returns a function that renders the frame at `time` seconds as packed RGB. */
export function createClipRenderer(figure: Figure, clip: Clip): (time: number) => Buffer {
  const { matHalfSize, isMirrored } = clip.stage;
  const points: Vector3[] = [];
  const endTime = clip.kind === 'entry' ? clip.peakTime + 0.5 : sumDurations(clip.keyframes);
  for (let time = 0; time < endTime; time += clip.kind === 'hold' ? 2.5 : 0.5) {
    const { blend, azimuthOffset } = sampleClip(clip, time);
    const cage = figure.poseCage(blend);
    const samplePoints = [-1, 1].flatMap((x) =>
      [-1, 1].map((z) => new Vector3(x * matHalfSize.x, 0, z * matHalfSize.z)),
    );
    for (let offset = 0; offset < cage.length; offset += 30)
      samplePoints.push(new Vector3().fromArray(cage, offset));
    points.push(
      ...samplePoints.map((point) => point.applyAxisAngle(Y_AXIS, degToRad(-azimuthOffset))),
    );
  }
  const fittedCamera = fitCamera(clip.stage.camera, points);
  const keyDirection = new Vector3(0.5, 0.72, 0.62)
    .normalize()
    .applyAxisAngle(Y_AXIS, degToRad(clip.stage.camera.azimuth));

  return function renderFrame(time) {
    const { blend, azimuthOffset } = sampleClip(clip, time);
    const cage = figure.poseCage(blend);
    const lighting = computeLighting(
      cage,
      computeNormals(cage, figure.cageTriangles),
      figure.cageTriangles,
      keyDirection,
    );
    const camera = orbitCamera(fittedCamera, azimuthOffset);
    return drawFrame(
      figure,
      figure.createSurface(cage, lighting.vertexLight),
      camera,
      createFloorShader(camera, matHalfSize, lighting.floorOcclusion),
      isMirrored,
    );
  };
}
