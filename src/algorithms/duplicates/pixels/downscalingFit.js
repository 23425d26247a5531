// Finds the model of downscaling.js that a copy was made with. A sample is
// `{ patch, copyValues, measureError(block) }`: a patch of the source and its block in the copy.

import { createDownscaler, listFilters } from './downscaling';
import { BLOCK_LENGTH, BLOCK_SIZE } from './quantization';

const AXIS_NAMES = ['x', 'y'];
/** The slopes of a block are measured by moving it this many pixels. */
const PROBE_SHIFT = 0.05;
/** The noise of the samples leaves the fitted position this many pixels off. */
const SHIFT_TOLERANCE = 0.06;

function moveAxis(model, axisName, { shift, stretch }) {
  const axis = model[axisName];
  const movedAxis = { ...axis, shift: axis.shift + shift, stretch: axis.stretch + stretch };
  return { ...model, [axisName]: movedAxis };
}

/** Returns the least-squares `{ shift, stretch }` through `points`, each `{ offset, shift, weight }`. */
function fitLine(points) {
  const sumTerms = (getTerm) =>
    points.reduce((sum, point) => sum + point.weight * getTerm(point), 0);
  // The added ones give flat blocks a line of 0.
  const weights = 1 + sumTerms(() => 1);
  const squares = 1 + sumTerms(({ offset }) => offset * offset);
  const offsets = sumTerms(({ offset }) => offset);
  const shifts = sumTerms(({ shift }) => shift);
  const products = sumTerms(({ offset, shift }) => offset * shift);
  const stretch = (weights * products - offsets * shifts) / (weights * squares - offsets * offsets);
  return { shift: (shifts - stretch * offsets) / weights, stretch };
}

/** Returns the `shift` that takes `values` nearest to `copyValues`, and the `weight` of that evidence. */
function measureShift(values, probedValues, copyValues) {
  let weight = 0;
  let projection = 0;
  for (let index = 0; index < BLOCK_LENGTH; index += 1) {
    const slope = (probedValues[index] - values[index]) / PROBE_SHIFT;
    weight += slope * slope;
    projection += slope * (copyValues[index] - values[index]);
  }
  return { shift: projection / (weight + 1), weight };
}

/** A computation that returns `model` after one Gauss-Newton step for the position of each axis. */
function* refinePosition(model, samples) {
  const downscalePatch = createDownscaler(model);
  const blocks = samples.map(({ patch }) => downscalePatch(patch));
  let refinedModel = model;
  for (const axisName of AXIS_NAMES) {
    yield;
    const probePatch = createDownscaler(
      moveAxis(model, axisName, { shift: PROBE_SHIFT, stretch: 0 }),
    );
    const points = samples.map(({ patch, copyValues }, index) => ({
      offset: (patch[axisName] + BLOCK_SIZE / 2) / model[axisName].length - 0.5,
      ...measureShift(blocks[index].values, probePatch(patch).values, copyValues),
    }));
    refinedModel = moveAxis(refinedModel, axisName, fitLine(points));
  }
  return refinedModel;
}

/** A computation that returns `model` with the filter that has the least error. */
function* selectFilter(model, samples) {
  let best = { error: Infinity };
  for (const filter of listFilters(model)) {
    yield;
    const downscalePatch = createDownscaler({ ...model, filter });
    let error = 0;
    for (let index = 0; index < samples.length && error < best.error; index += 1) {
      const { patch, measureError } = samples[index];
      error += measureError(downscalePatch(patch));
    }
    best = error < best.error ? { filter, error } : best;
  }
  return { ...model, filter: best.filter };
}

/** A computation that returns the model that fits `samples` best, starting from `initialModel`. */
export function* fitModel(initialModel, samples) {
  let model = initialModel;
  for (const improveModel of [refinePosition, refinePosition, selectFilter, refinePosition]) {
    model = yield* improveModel(model, samples);
  }
  return model;
}

/** Returns `model` and the models that the samples cannot tell from it, the likeliest first. */
export function listSimilarModels(model) {
  const shifts = [0, -SHIFT_TOLERANCE, SHIFT_TOLERANCE];
  const movedModels = shifts.flatMap((xShift) =>
    shifts.map((yShift) =>
      moveAxis(moveAxis(model, 'x', { shift: xShift, stretch: 0 }), 'y', {
        shift: yShift,
        stretch: 0,
      }),
    ),
  );
  // Most programs map edge to edge along at least one axis.
  const unmovedModels = AXIS_NAMES.map((axisName) => ({
    ...model,
    [axisName]: { ...model[axisName], shift: 0, stretch: 0 },
  }));
  const refilteredModels = listFilters(model).map((filter) => ({ ...model, filter }));
  return [...movedModels, ...unmovedModels, ...refilteredModels];
}
