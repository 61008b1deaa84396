const BLUR_RADIUS = 4;

/** Averages along rows if `stride` is 1, and along columns if it is the image width. */
function blurOneAxis(values: Float32Array, surfaceIds: Float32Array, stride: number): Float32Array {
  return values.map((_, index) => {
    let sum = 0;
    let sampleCount = 0;
    for (let step = -BLUR_RADIUS; step <= BLUR_RADIUS; step += 1) {
      const neighborIndex = index + step * stride;
      if (surfaceIds[neighborIndex] !== surfaceIds[index]) continue;
      sum += values[neighborIndex] ?? 0;
      sampleCount += 1;
    }
    return sum / sampleCount;
  });
}

/** Removes sampling noise from `values`. Edges stay sharp, since no two surfaces are mixed. */
export function blurWithinSurfaces(
  values: Float32Array,
  surfaceIds: Float32Array,
  width: number,
): Float32Array {
  return [1, width, 1, width].reduce(
    (blurred, stride) => blurOneAxis(blurred, surfaceIds, stride),
    values,
  );
}
