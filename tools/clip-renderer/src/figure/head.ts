/** The rigid parts attached to the head bone: the bun and the eyeballs. */
import { Box3, type BufferGeometry, SphereGeometry, TorusGeometry, Vector3 } from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';
import type { Skeleton } from './skeleton.ts';

const EYEBALL_RADIUS = 1.42;
const BUN_RADIUS = 4.6;
const BUN_PITCH = 0.75;
/** Constant `[top, leggings, hair]` outfit fields. */
const HAIR_FIELDS = [-10, -10, 10];
const HAIR_BAND_FIELDS = [10, -10, -10];
const EYE_FIELDS = [-10, -10, -10];

/** Rest positions of the left eye's centre and of the lips. */
export type FaceLandmarks = { eye: Vector3; mouth: Vector3 };

export type HeadParts = {
  landmarks: FaceLandmarks;
  restPositions: Float32Array;
  fields: Float32Array;
  /** The last `eyeIndexCount` indices belong to the eyeballs. */
  triangles: Uint32Array;
  eyeIndexCount: number;
  /** Returns the parts at the head bone's current transform. */
  poseParts: () => { positions: Float32Array; normals: Float32Array };
};

function readAttribute(geometry: BufferGeometry, name: string): Float32Array {
  return new Float32Array(geometry.attributes[name].array);
}

/** Translates `positions` upward until none is below the mat, as the bun of a supine figure would be. */
function raiseAboveMat(positions: Float32Array): void {
  const depth = Math.max(0, -new Box3().setFromArray(positions).min.y);
  for (let index = 1; index < positions.length; index += 3) positions[index] += depth;
}

export function createHeadParts(skeleton: Skeleton): HeadParts {
  const head = skeleton.getBone('head');
  const eye = skeleton.getBone('eye.L').restPosition;
  const mouth = new Vector3().lerpVectors(
    skeleton.getBone('oris01').restPosition,
    skeleton.getBone('oris05').restPosition,
    0.5,
  );
  const [bun, hairBand] = [
    new SphereGeometry(BUN_RADIUS, 28, 16)
      .rotateX(Math.PI / 2)
      .scale(1, 1, 0.8)
      .translate(0, 0, -0.6),
    new TorusGeometry(3.7, 0.65, 8, 28).translate(0, 0, 1.7),
  ].map((geometry) => geometry.rotateX(BUN_PITCH).translate(0, eye.y + 10.6, eye.z - 14.1));
  const eyeballs = [eye.x, -eye.x].map((x) =>
    new SphereGeometry(EYEBALL_RADIUS, 16, 12).translate(x, eye.y, eye.z),
  );
  const parts = [
    { geometry: bun, fields: HAIR_FIELDS },
    { geometry: hairBand, fields: HAIR_BAND_FIELDS },
    ...eyeballs.map((geometry) => ({ geometry, fields: EYE_FIELDS })),
  ];
  const hairVertexCount = bun.attributes.position.count + hairBand.attributes.position.count;
  const merged = mergeGeometries(parts.map(({ geometry }) => geometry));

  return {
    landmarks: { eye, mouth },
    restPositions: readAttribute(merged, 'position'),
    fields: new Float32Array(
      parts.flatMap(({ geometry, fields }) =>
        Array(geometry.attributes.position.count).fill(fields).flat(),
      ),
    ),
    triangles: new Uint32Array(merged.index!.array),
    eyeIndexCount: eyeballs.length * eyeballs[0].index!.count,
    poseParts() {
      const posed = merged
        .clone()
        .translate(...head.restPosition.clone().negate().toArray())
        .applyQuaternion(head.rotation)
        .translate(...head.position.toArray());
      const positions = readAttribute(posed, 'position');
      raiseAboveMat(positions.subarray(0, hairVertexCount * 3));
      return { positions, normals: readAttribute(posed, 'normal') };
    },
  };
}
