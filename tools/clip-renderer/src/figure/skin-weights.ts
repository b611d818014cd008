/** Adapts the rig's skin weights to a clothed figure. */
import { MathUtils, Vector3 } from 'three';
import { applyStencil, createSmoothingStencil } from './geometry.ts';
import type { Skeleton } from './skeleton.ts';

const { lerp, smoothstep } = MathUtils;
const MIN_WEIGHT = 0.002;
const SHOULDER_BLUR_ITERATION_COUNT = 14;
const SHOULDER_RADIUS = 17;
const SHOULDER_BONES = /spine0[123]|clavicle|shoulder|upperarm/;
const SPINE_BONES = ['spine05', 'spine04', 'spine03', 'spine02', 'spine01'];
/** Half the height over which a spine joint's rotation is blended in, in cm. */
const SPINE_BLEND_RADIUS = { back: 7, front: 17 };

export type Influence = { boneIndex: number; weight: number };

/** Reassigns the torso's weight by height, so that flexion compresses the whole abdomen evenly. */
function redistributeSpineWeights(
  skeleton: Skeleton,
  weightsByBone: Map<string, Float32Array>,
): void {
  const { positions } = skeleton.body;
  const joints = SPINE_BONES.map((name) => skeleton.getBone(name).restPosition);
  for (const name of ['breast.L', 'breast.R']) weightsByBone.get(name)!.fill(0);
  skeleton.sumWeights(/spine|breast/).forEach((torsoWeight, vertex) => {
    const { y, z } = new Vector3().fromArray(positions, vertex * 3);
    const radius = lerp(SPINE_BLEND_RADIUS.back, SPINE_BLEND_RADIUS.front, smoothstep(z, -6, 10));
    const fractions = [
      1,
      ...joints.slice(1).map((joint) => smoothstep(y - joint.y, -radius, radius)),
      0,
    ];
    SPINE_BONES.forEach((name, index) => {
      weightsByBone.get(name)![vertex] =
        torsoWeight * Math.max(0, fractions[index] - fractions[index + 1]);
    });
  });
}

/** Widens the transition from torso to arm, which otherwise folds when the arm is overhead. */
function blurShoulderWeights(skeleton: Skeleton, weightsByBone: Map<string, Float32Array>): void {
  const smoothing = createSmoothingStencil(skeleton.body.quads);
  const mask = skeleton.computeJointFalloff('upperarm01', SHOULDER_RADIUS);
  for (const [name, weights] of weightsByBone) {
    if (!SHOULDER_BONES.test(name)) continue;
    // Stencils operate on three components; the weights occupy the first.
    const vectors = new Float32Array(weights.length * 3);
    weights.forEach((weight, vertex) => (vectors[vertex * 3] = weight));
    const blurred = applyStencil(smoothing, vectors, SHOULDER_BLUR_ITERATION_COUNT);
    weights.set(weights.map((weight, vertex) => lerp(weight, blurred[vertex * 3], mask[vertex])));
  }
}

/** Returns each vertex's normalized influences, the strongest first. */
export function computeInfluences(skeleton: Skeleton): Influence[][] {
  const { skinIndices, skinWeights } = skeleton.body;
  const vertexCount = skinIndices.length / 4;
  const boneWeights = skeleton.bones.map(() => new Float32Array(vertexCount));
  skinIndices.forEach(
    (boneIndex, index) => (boneWeights[boneIndex][index >> 2] += skinWeights[index]),
  );
  const weightsByBone = new Map(
    skeleton.bones.map(({ name }, index) => [name, boneWeights[index]]),
  );
  redistributeSpineWeights(skeleton, weightsByBone);
  blurShoulderWeights(skeleton, weightsByBone);
  return Array.from({ length: vertexCount }, (_, vertex) => {
    const influences: Influence[] = [];
    boneWeights.forEach((weights, boneIndex) => {
      if (weights[vertex] > MIN_WEIGHT) influences.push({ boneIndex, weight: weights[vertex] });
    });
    const totalWeight = influences.reduce((sum, { weight }) => sum + weight, 0);
    return influences
      .map(({ boneIndex, weight }) => ({ boneIndex, weight: weight / totalWeight }))
      .sort((first, second) => second.weight - first.weight);
  });
}
