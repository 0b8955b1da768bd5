import { ball, browAndCentreLines, jaw, sideCuts, thirds } from "./construction.mjs";
import { features } from "./features.mjs";
import { PROPORTIONS } from "./proportions.mjs";

const STEPS = [ball, sideCuts, browAndCentreLines, thirds, jaw, features];
const FIRST_STEP_THAT_DIFFERS = 5;

export const LESSON_DATA = Object.entries(PROPORTIONS).map(([lessonId, head]) => ({
  lessonId,
  steps: STEPS.map((build, index) => {
    const step = index + 1;
    const guide = build(head);
    return {
      step,
      title: `lessonSteps.${step}.title`,
      instruction: `lessonSteps.${step}.${step < FIRST_STEP_THAT_DIFFERS ? "instruction" : lessonId}`,
      guide: { ...guide, lines: guide.lines.map((line) => ({ ...line, points: line.points.flat() })) },
    };
  }),
}));
