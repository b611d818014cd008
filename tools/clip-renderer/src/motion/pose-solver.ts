/** Converts a blend of two poses into bone transforms. */
import { MathUtils, Matrix4, type Quaternion, Vector4 } from 'three';
import { createLimbSolver, type Constraint, type LimbMetrics } from './limb.ts';
import { LIMB_NAMES, type Pose, ROTATION_AXES } from './pose-format.ts';
import { type PoseBlend, interpolateValue } from './timeline.ts';
import { type Skeleton, X_AXIS, Y_AXIS, Z_AXIS, createRotation } from '../figure/skeleton.ts';

/** Fraction of each spine segment's rotation assigned to each bone. */
const SPINE_WEIGHTS = [
  ['lumbar', { spine05: 0.14, spine04: 0.34, spine03: 0.52 }],
  ['thoracic', { spine02: 0.72, spine01: 0.28 }],
  ['neck', { neck01: 0.48, neck02: 0.22, neck03: 0.14, head: 0.16 }],
] as const;
const NECK_YAW_WEIGHTS: Record<string, number> = {
  neck01: 0.14,
  neck02: 0.28,
  neck03: 0.3,
  head: 0.28,
};
const ITERATION_COUNT = 16;
const DAMPING = 0.05;
const DIFFERENCE_STEP = 0.01;
const CONVERGENCE_TOLERANCE = 0.001;
/** Weight of a constraint that only one of two blended poses sets; shared constraints take priority. */
const PARTIAL_CONSTRAINT_WEIGHT = 0.15;

type Solution = { metrics: LimbMetrics[]; constraints: Constraint[]; correction: Vector4 };

/** Applies yaw about the body axis first, then pitch, then roll. */
function createSpineRotation([pitch, roll, yaw]: number[]): Quaternion {
  return createRotation(Z_AXIS, -roll)
    .multiply(createRotation(X_AXIS, pitch))
    .multiply(createRotation(Y_AXIS, yaw));
}

function interpolateAngles(
  blend: PoseBlend,
  segment: 'pelvis' | 'lumbar' | 'thoracic' | 'neck',
): number[] {
  return ROTATION_AXES.map((axis) => interpolateValue(blend, (pose) => pose[segment]?.[axis]));
}

const computeDot = (first: number[], second: number[]): number =>
  first.reduce((sum, value, index) => sum + value * second[index], 0);

export function createPoseSolver(skeleton: Skeleton): (blend: PoseBlend) => LimbMetrics[] {
  const limbSolvers = LIMB_NAMES.map((name) => createLimbSolver(skeleton, name));

  /** `correction` is the pelvis translation (xyz) and additional pelvis pitch (w). */
  function applyPose(blend: PoseBlend, correction: Vector4): Solution {
    const [pitch, roll, yaw] = interpolateAngles(blend, 'pelvis');
    const rotation = createSpineRotation([pitch + correction.w, roll, yaw]);
    const position = [0, 1, 2].map((axis) =>
      interpolateValue(blend, (pose) => pose.position[axis]),
    );
    const root = skeleton.getBone('root');
    const hipOffset = root
      .getRestOffset(skeleton.getBone('upperleg01.L'))
      .setX(0)
      .applyQuaternion(rotation);
    root.position.fromArray(position).add(correction).sub(hipOffset);
    root.setRotation(rotation);
    for (const [segment, weights] of SPINE_WEIGHTS) {
      for (const [name, weight] of Object.entries(weights)) {
        // Neck yaw is distributed toward the head so that the collar does not rotate.
        const axisWeights = [weight, weight, NECK_YAW_WEIGHTS[name] ?? weight];
        const angles = interpolateAngles(blend, segment).map(
          (angle, axis) => angle * axisWeights[axis],
        );
        skeleton.getBone(name).appendRotation(createSpineRotation(angles));
      }
    }
    const results = limbSolvers.map((solveLimb) => solveLimb(blend));
    return {
      metrics: results.map((result) => result.metrics),
      constraints: results.flatMap((result) => result.constraints),
      correction,
    };
  }

  /** Damped least squares on the pelvis, starting from `correction`. */
  function minimizeResiduals(
    blend: PoseBlend,
    correction: Vector4,
    computeResidual: (constraint: Constraint, index: number) => number,
  ): Solution {
    const computeResiduals = (candidate: Vector4): number[] =>
      applyPose(blend, candidate).constraints.map(computeResidual);
    for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
      const residuals = computeResiduals(correction);
      if (Math.hypot(...residuals) < CONVERGENCE_TOLERANCE) break;
      const jacobian = correction
        .toArray()
        .map((value, component) =>
          computeResiduals(correction.clone().setComponent(component, value + DIFFERENCE_STEP)).map(
            (residual, index) => (residual - residuals[index]) / DIFFERENCE_STEP,
          ),
        );
      const normalMatrix = new Matrix4().fromArray(
        jacobian.flatMap((row) =>
          jacobian.map((column) => computeDot(row, column) + (row === column ? DAMPING : 0)),
        ),
      );
      const step = new Vector4()
        .fromArray(jacobian.map((row) => computeDot(row, residuals)))
        .applyMatrix4(normalMatrix.invert());
      correction.sub(step);
      if (step.length() < CONVERGENCE_TOLERANCE) break;
    }
    return applyPose(blend, correction);
  }

  const keyframeSolutions = new WeakMap<Pose, Solution>();
  function solveKeyframe(pose: Pose): Solution {
    const solution =
      keyframeSolutions.get(pose) ??
      minimizeResiduals(
        { start: pose, end: pose, fraction: 0 },
        new Vector4(0, 0, 0, 0),
        ({ value, startTarget = value }) => value - startTarget,
      );
    keyframeSolutions.set(pose, solution);
    return solution;
  }

  return function solvePose(blend) {
    const start = solveKeyframe(blend.start);
    const end = solveKeyframe(blend.end);
    const correction = start.correction.clone().lerp(end.correction, blend.fraction);
    return minimizeResiduals(blend, correction, ({ value, startTarget, endTarget }, index) => {
      if (startTarget === undefined && endTarget === undefined) return 0;
      const weight =
        startTarget === undefined || endTarget === undefined ? PARTIAL_CONSTRAINT_WEIGHT : 1;
      // Interpolating the solved values keeps the movement continuous at both keyframes.
      return (
        weight *
        (value -
          MathUtils.lerp(
            start.constraints[index].value,
            end.constraints[index].value,
            blend.fraction,
          ))
      );
    }).metrics;
  };
}
