/** Pose-dependent displacements of the rest mesh: breath, flexion correctives and expression. */
import { MathUtils, Vector3 } from 'three';
import {
  applyStencil,
  computeNormals,
  createSmoothingStencil,
  triangulateQuads,
} from './geometry.ts';
import type { Skeleton } from './skeleton.ts';
import { type PoseBlend, interpolateValue } from '../motion/timeline.ts';

const { lerp, smoothstep } = MathUtils;
const SMOOTHING_ITERATION_COUNT = 8;
/** Displacement of the torso's surface at full inhalation, in cm. */
const BREATH_EXPANSION = { back: 0.9, front: 1.6 };

/** A displacement along z that peaks at the lower ribs and at `peakZ`. Units: cm. */
type WaistCorrective = { depth: number; startZ: number; peakZ: number; heightAboveRibs: number };

/** In spine flexion, the top spans the hollow below the ribs and the mid-back rounds. */
const ABDOMEN_CORRECTIVE = { depth: 2.3, startZ: 0, peakZ: 11, heightAboveRibs: 11 };
const BACK_CORRECTIVE = { depth: -3, startZ: 6, peakZ: -3, heightAboveRibs: 22 };

function computeBreathOffsets(skeleton: Skeleton, restPositions: Float32Array): Float32Array {
  const { quads } = skeleton.body;
  const weights = skeleton.sumWeights(/spine0[234]|breast/);
  const offsets = computeNormals(restPositions, triangulateQuads(quads)).map(
    (value, index, normals) => {
      const vertex = Math.floor(index / 3);
      return (
        value *
        weights[vertex] *
        lerp(BREATH_EXPANSION.back, BREATH_EXPANSION.front, (normals[vertex * 3 + 2] + 1) / 2)
      );
    },
  );
  return applyStencil(createSmoothingStencil(quads), offsets, SMOOTHING_ITERATION_COUNT);
}

function computeWaistOffsets(
  skeleton: Skeleton,
  restPositions: Float32Array,
  { depth, startZ, peakZ, heightAboveRibs }: WaistCorrective,
): Float32Array {
  const ribHeight = skeleton.getBone('spine02').restPosition.y;
  const offsets = new Float32Array(restPositions.length);
  skeleton.sumWeights(/spine|breast/).forEach((weight, vertex) => {
    const { y, z } = new Vector3().fromArray(restPositions, vertex * 3);
    const height = y - ribHeight;
    const verticalFalloff =
      smoothstep(height, -20, -2) * (1 - smoothstep(height, -1, heightAboveRibs));
    const depthFalloff = smoothstep(MathUtils.inverseLerp(startZ, peakZ, z), 0, 1);
    offsets[vertex * 3 + 2] = depth * weight * verticalFalloff * depthFalloff;
  });
  return offsets;
}

/** Returns a function that applies the blend shapes of a pose to `restPositions`. */
export function createMeshMorpher(
  skeleton: Skeleton,
  restPositions: Float32Array,
): (blend: PoseBlend) => Float32Array {
  const { eyeOpeningOffsets, smileOffsets } = skeleton.body;
  const breathOffsets = computeBreathOffsets(skeleton, restPositions);
  const abdomenOffsets = computeWaistOffsets(skeleton, restPositions, ABDOMEN_CORRECTIVE);
  const backOffsets = computeWaistOffsets(skeleton, restPositions, BACK_CORRECTIVE);

  return function morphMesh(blend) {
    const breath = interpolateValue(blend, (pose) => pose.breath);
    const spineFlexion = interpolateValue(
      blend,
      (pose) => (pose.lumbar?.pitch ?? 0) + (pose.thoracic?.pitch ?? 0),
    );
    const abdomenWeight = smoothstep(spineFlexion, 10, 80);
    const backWeight = smoothstep(spineFlexion, 58, 95);
    const eyeOpening = smoothstep(
      interpolateValue(blend, (pose) => Number(pose.eyes !== 'closed')),
      0.1,
      0.5,
    );
    return restPositions.map(
      (value, index) =>
        value +
        smileOffsets[index] +
        breath * breathOffsets[index] +
        abdomenWeight * abdomenOffsets[index] +
        backWeight * backOffsets[index] +
        eyeOpening * eyeOpeningOffsets[index],
    );
  };
}
