/** Camera placement and projection. */
import { Box3, MathUtils, PerspectiveCamera, Vector3 } from 'three';
import { Y_AXIS, createRotation } from '../figure/skeleton.ts';
import type { CameraAngles } from '../motion/exercise-format.ts';

const { degToRad } = MathUtils;
export const FRAME_WIDTH = 960;
export const FRAME_HEIGHT = 720;
const FIELD_OF_VIEW = 18;
/** Fraction of the frame that the fitted points occupy. */
const FRAME_COVERAGE = 0.9;
const FIT_ITERATION_COUNT = 8;

/** Returns a camera in which `points` are centred and fill `FRAME_COVERAGE` of the frame. */
export function fitCamera(
  { azimuth, elevation }: CameraAngles,
  points: Vector3[],
): PerspectiveCamera {
  const camera = new PerspectiveCamera(FIELD_OF_VIEW, FRAME_WIDTH / FRAME_HEIGHT, 50, 2000);
  let distance = 600;
  camera.position.setFromSphericalCoords(distance, degToRad(90 - elevation), degToRad(azimuth));
  camera.lookAt(0, 0, 0);
  camera.updateMatrixWorld();
  const projected = new Vector3();
  for (let iteration = 0; iteration < FIT_ITERATION_COUNT; iteration++) {
    const bounds = new Box3();
    for (const point of points) bounds.expandByPoint(projected.copy(point).project(camera));
    const center = bounds
      .getCenter(new Vector3())
      .multiplyScalar(distance * Math.tan(degToRad(FIELD_OF_VIEW / 2)));
    const size = bounds.getSize(new Vector3());
    const distanceChange = distance * (Math.max(size.x, size.y) / 2 / FRAME_COVERAGE - 1);
    camera
      .translateX(center.x * camera.aspect)
      .translateY(center.y)
      .translateZ(distanceChange);
    camera.updateMatrixWorld();
    distance += distanceChange;
  }
  return camera;
}

/** Returns a copy of `camera` rotated by `degrees` about the world's y axis. */
export function orbitCamera(camera: PerspectiveCamera, degrees: number): PerspectiveCamera {
  const rotation = createRotation(Y_AXIS, degrees);
  const orbited = camera.clone().applyQuaternion(rotation);
  orbited.position.applyQuaternion(rotation);
  orbited.updateMatrixWorld();
  return orbited;
}

/** Distance from the camera to the image plane, in pixels. */
export const FOCAL_LENGTH = FRAME_HEIGHT / 2 / Math.tan(degToRad(FIELD_OF_VIEW / 2));

/** Returns `[column, row from the bottom, negated distance]` per point, on a grid of `scale` samples per pixel. */
export function projectToSamples(
  camera: PerspectiveCamera,
  positions: Float32Array,
  scale: number,
): Float32Array {
  const view = camera.matrixWorldInverse;
  const projected = new Float32Array(positions.length);
  const point = new Vector3();
  for (let offset = 0; offset < positions.length; offset += 3) {
    point.set(positions[offset], positions[offset + 1], positions[offset + 2]).applyMatrix4(view);
    projected[offset] = (FRAME_WIDTH / 2 - (FOCAL_LENGTH * point.x) / point.z) * scale - 0.5;
    projected[offset + 1] = (FRAME_HEIGHT / 2 - (FOCAL_LENGTH * point.y) / point.z) * scale - 0.5;
    projected[offset + 2] = point.z;
  }
  return projected;
}
