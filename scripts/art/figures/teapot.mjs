import { arc } from "../curves.mjs";
import { fill, flick, form, hair, ink, inside, LANDSCAPE, oval, path, rule, soft, step, times } from "./pen.mjs";

const GLAZE = "#e9ebee";
const SHADE = "#4d5668";
const COBALT = "#2a4c94";
const OUTLINE = "#2b303b";

const BODY =
  "M338 196C272 222 238 280 238 342C238 420 290 476 352 496C400 510 460 510 508 496C570 476 622 420 622 342C622 280 588 222 522 196Z";
const FOOT = "M346 484L336 510C360 538 500 538 524 510L514 484Z";
const COLLAR = "M334 182L336 200C350 230 510 230 524 200L526 182C520 152 340 152 334 182Z";
const LID = "M344 181C356 146 392 128 430 128C468 128 504 146 516 181C496 206 364 206 344 181Z";
const KNOB =
  "M412 136C420 130 421 124 417 119C398 108 406 80 430 80C454 80 462 108 443 119C439 124 440 130 448 136C440 143 420 143 412 136Z";
const SPOUT =
  "M268 312C226 322 204 304 192 266C182 232 170 196 132 176L78 186C116 206 126 240 132 290C140 366 186 440 290 446C306 410 296 346 268 312Z";
const HANDLE =
  "M574 234C612 190 672 172 716 198C770 230 764 312 718 366C684 406 636 432 578 450L596 414C640 402 672 380 696 350C732 304 734 242 700 222C668 204 628 226 600 264Z";

const china = (shape, ...shading) => [form(shape, GLAZE, shading), rule(shape, 1.7, OUTLINE)];
const girdle = (y, radius, cos, sin) => [430 + radius * cos, y + radius * 0.24 * sin];
const band = (y, radius, width) =>
  rule(path(arc(60, 0, 180, (cos, sin) => girdle(y, radius, cos, sin))), width, COBALT);

function blossom(centre, size, turn) {
  const petals = times(5, (i) => turn + i * 72).map((angle) => {
    const petal = oval(...step(centre, angle, size * 0.58), size * 0.44, size * 0.37, angle);
    const stamens = [-16, 0, 16].map((spread) => hair(flick(centre, angle + spread, size * 0.66), 1.3, COBALT));
    return [fill(petal, "#b4c6e8"), rule(petal, 1.5, COBALT), stamens];
  });
  return [petals, fill(oval(...centre, size * 0.17), COBALT)];
}

const decoration = () => [
  band(222, 142, 4),
  band(232, 153, 1.3),
  arc(22, 8, 172, (cos, sin) => fill(oval(...girdle(241, 163, cos, sin), 1 + 1.8 * sin, 2.8), COBALT)),
  band(440, 160, 1.3),
  band(450, 150, 4),
  hair(
    "M420 372C380 392 330 390 286 350M420 372C470 350 530 396 584 350M470 368C484 346 500 330 526 322M380 384C372 404 356 416 334 420",
    4,
    COBALT,
  ),
  [
    [[352, 384], -110],
    [[318, 374], 160],
    [[312, 370], -90],
    [[480, 369], 50],
    [[548, 370], 30],
    [[556, 366], -70],
    [[490, 342], -100],
    [[396, 340], -135],
    [[438, 400], 55],
    [[366, 406], 70],
  ].map(([from, angle]) => ink(flick(from, angle, 32, 30), 10, COBALT, 0.9)),
  blossom([420, 368], 40, -80),
  blossom([516, 378], 24, 10),
  blossom([338, 380], 22, -30),
  fill(oval(526, 322, 7, 5.5) + oval(288, 352, 5, 7) + oval(331, 420, 6, 5), COBALT),
];

const draw = () => [
  soft(13, fill(oval(520, 512, 240, 32, -3), SHADE, 0.42)),
  soft(5, fill(oval(442, 516, 106, 21), "#1f232b", 0.7)),
  china(
    HANDLE,
    soft(
      4,
      rule("M600 264C628 226 668 204 700 222M740 222C770 270 748 330 718 366C684 406 636 432 578 450", 17, SHADE, 0.75),
    ),
    soft(2, ink("M600 220C640 188 690 184 720 212", 6, "#fff")),
  ),
  china(
    SPOUT,
    soft(
      9,
      ink("M140 180C180 220 176 290 210 330M140 340C170 410 220 436 300 440", 30, SHADE, 0.6),
      fill(oval(256, 400, 24, 60), SHADE, 0.45),
    ),
    soft(2.5, ink("M122 208C148 246 140 310 170 360", 8, "#fff")),
  ),
  china(oval(105, 181, 28, 8, -10), fill(oval(105, 181, 22, 4.6, -10), "#30364a")),
  china(FOOT, soft(6, fill(oval(462, 500, 100, 24), SHADE, 0.9))),
  china(
    BODY,
    soft(28, fill(oval(365, 300, 85, 70), "#fff")),
    decoration(),
    soft(22, ink("M500 190C600 270 606 400 510 462C440 500 330 490 250 420", 86, SHADE, 0.66)),
    soft(
      7,
      ink("M610 290C640 380 590 470 500 500", 18, "#dfe4ee", 0.8),
      ink("M340 206C380 234 490 236 540 204", 14, SHADE, 0.5),
    ),
    soft(2.5, fill("M292 312C298 296 308 284 320 274L342 286C332 296 324 308 319 324Z", "#fff")),
  ),
  ink("M522 196C588 222 622 280 622 342C622 420 570 476 508 496C460 510 400 510 352 496", 3, OUTLINE),
  china(COLLAR, soft(12, fill(oval(510, 200, 36, 40), SHADE, 0.7))),
  rule("M334 182C340 213 520 213 526 182", 1.3, OUTLINE),
  china(
    LID,
    soft(8, fill(oval(392, 152, 28, 14, -20), "#fff")),
    rule("M346 172C372 197 488 197 514 172", 3.5, COBALT),
    soft(10, ink("M450 124C490 140 500 170 480 204", 40, SHADE, 0.65)),
  ),
  china(KNOB, fill(KNOB, "#4668ad"), soft(4, ink("M444 82C456 104 436 116 442 142", 16, "#182a55"))),
  inside(KNOB, soft(1.8, fill(oval(421, 93, 6, 4.5, -35), "#fff"))),
];

export const teapot = { ...LANDSCAPE, draw };
