/** Matte shading of the figure in linear colour. */
import { type Color, MathUtils, type PerspectiveCamera, Vector3 } from 'three';
import { computeBodyAlbedo, computeEyeAlbedo, computeMask } from './albedo.ts';
import type { Figure, Surface } from '../figure/figure.ts';
import { Z_AXIS } from '../figure/skeleton.ts';

const { lerp, smoothstep } = MathUtils;
/** Half vectors in camera space. */
const SHEEN_DIRECTION = new Vector3(0.3, 0.4, 0.87).normalize();
const CATCHLIGHT_DIRECTION = new Vector3(0.15, 0.12, 1).normalize();

export class FigureShader {
  private readonly figure: Figure;
  private readonly surface: Surface;
  private readonly projected: Float32Array;
  private readonly viewDirection: Vector3;
  private readonly sheenDirection: Vector3;
  private readonly catchlightDirection: Vector3;
  /** Coordinate offsets and barycentric weights of the current triangle's corners. */
  private readonly corners = new Int32Array(3);
  private readonly weights = new Float64Array(3);
  private readonly normal = new Vector3();
  private readonly rest = new Vector3();
  private readonly fields = new Vector3();

  constructor(
    figure: Figure,
    surface: Surface,
    projected: Float32Array,
    camera: PerspectiveCamera,
  ) {
    this.figure = figure;
    this.surface = surface;
    this.projected = projected;
    this.viewDirection = Z_AXIS.clone().applyQuaternion(camera.quaternion);
    this.sheenDirection = SHEEN_DIRECTION.clone().applyQuaternion(camera.quaternion);
    this.catchlightDirection = CATCHLIGHT_DIRECTION.clone().applyQuaternion(camera.quaternion);
  }

  /** Writes the colour of sample (`x`, `y`), which the triangle at `triangleOffset` covers. */
  shadeSample(triangleOffset: number, x: number, y: number, output: Color): void {
    const { figure, normal, rest, fields } = this;
    this.selectTriangle(triangleOffset, x, y);
    this.interpolateVector(this.surface.normals, normal);
    this.interpolateVector(figure.restPositions, rest);
    if (triangleOffset >= figure.eyeTriangleOffset) {
      computeEyeAlbedo(figure.landmarks, rest, output);
      const catchlight = smoothstep(normal.normalize().dot(this.catchlightDirection), 0.993, 0.998);
      output.multiplyScalar(0.7 + 0.2 * normal.y).addScalar(0.6 * catchlight);
      return;
    }
    this.interpolateVector(figure.fields, fields);
    computeBodyAlbedo(figure.landmarks, rest, fields, output);
    this.applyLight(output);
  }

  private applyLight(color: Color): void {
    const { surface, normal, fields } = this;
    const skin = 1 - computeMask(Math.max(fields.x, fields.y, fields.z));
    const height = this.interpolateComponent(surface.positions, 1);
    const floorVisibility = 1 - 0.35 * (1 - normal.y) * Math.exp(-height / 14);
    const ambient = Math.min(this.interpolateComponent(surface.light, 0), 1) * floorVisibility;
    const sky = ambient * (0.37 + 0.1 * normal.y);
    const key = 0.52 * this.interpolateComponent(surface.light, 1);
    const grazing = 1 - Math.max(normal.dot(this.viewDirection), 0);
    const rim = grazing * grazing * grazing * ambient * (1 - 0.6 * computeMask(fields.z));
    const highlight = smoothstep(normal.dot(this.sheenDirection), 0.6, 1.15);
    const sheen = highlight * highlight * key;
    // The constant term is bounce light, which is warmer on skin.
    color.r = color.r * (lerp(0.17, 0.25, skin) + 0.94 * sky + key) + 0.09 * rim + 0.06 * sheen;
    color.g = color.g * (lerp(0.17, 0.16, skin) + 0.98 * sky + key) + 0.11 * rim + 0.07 * sheen;
    color.b = color.b * (lerp(0.17, 0.13, skin) + 1.06 * sky + key) + 0.15 * rim + 0.09 * sheen;
  }

  private selectTriangle(triangleOffset: number, x: number, y: number): void {
    const { corners, weights, projected } = this;
    for (let corner = 0; corner < 3; corner++)
      corners[corner] = this.figure.triangles[triangleOffset + corner] * 3;
    const ax = projected[corners[0]];
    const ay = projected[corners[0] + 1];
    const abX = projected[corners[1]] - ax;
    const abY = projected[corners[1] + 1] - ay;
    const acX = projected[corners[2]] - ax;
    const acY = projected[corners[2] + 1] - ay;
    const area = abX * acY - abY * acX;
    weights[1] = ((x - ax) * acY - (y - ay) * acX) / area;
    weights[2] = (abX * (y - ay) - abY * (x - ax)) / area;
    weights[0] = 1 - weights[1] - weights[2];
  }

  private interpolateComponent(values: Float32Array, component: number): number {
    const { corners, weights } = this;
    return (
      weights[0] * values[corners[0] + component] +
      weights[1] * values[corners[1] + component] +
      weights[2] * values[corners[2] + component]
    );
  }

  private interpolateVector(values: Float32Array, output: Vector3): void {
    output.x = this.interpolateComponent(values, 0);
    output.y = this.interpolateComponent(values, 1);
    output.z = this.interpolateComponent(values, 2);
  }
}
