import { blend, degreesBetween } from "./gravityVector";

const MOVED_DEGREES = 0.5;
// The finger that tapped Lock is still rocking the stand.
const SETTLE_SECONDS = 1;
// Readings are averaged in blocks of half a second. Unlike a running average, these keep no trace of a past knock.
const BLOCK_READINGS = 10;
// Four blocks in a row enclose a whole second, wherever the move falls among them.
const MOVED_BLOCKS = 4;
// The resting place has noise of its own, so it is refined for half a minute and trusted less at first.
const ANCHOR_BLOCKS = { least: 2, most: 60 };
const ANCHOR_DOUBT_DEGREES = 0.4;

const mean = (vectors) => vectors.reduce((soFar, vector, index) => blend(soFar, vector, 1 / (index + 1)));

/** Returns a function that takes each reading, and calls `onMoved` once if the phone comes to rest somewhere else. */
export function createTiltAnchor(onMoved) {
  const readings = [];
  const restingBlocks = [];
  let strayBlocks = [];
  let startedAt;
  let hasMoved = false;

  const shiftOf = (vector) => degreesBetween(vector, mean(restingBlocks));

  return (reading) => {
    startedAt ??= reading.seconds;
    if (hasMoved || reading.seconds - startedAt < SETTLE_SECONDS) return;
    if (readings.push(reading) < BLOCK_READINGS) return;
    const block = mean(readings.splice(0));

    if (restingBlocks.length >= ANCHOR_BLOCKS.least && shiftOf(block) > MOVED_DEGREES) {
      strayBlocks = [...strayBlocks, block].slice(-MOVED_BLOCKS);
      const doubt = ANCHOR_DOUBT_DEGREES / restingBlocks.length;
      // A tremor strays to both sides, and so cancels out in the mean.
      hasMoved = strayBlocks.length === MOVED_BLOCKS && shiftOf(mean(strayBlocks)) > MOVED_DEGREES + doubt;
      if (hasMoved) onMoved();
    } else {
      strayBlocks = [];
      if (restingBlocks.length < ANCHOR_BLOCKS.most) restingBlocks.push(block);
    }
  };
}
