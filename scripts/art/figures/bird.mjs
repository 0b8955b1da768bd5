import { sample } from "../curves.mjs";
import { leaf } from "./leaf.mjs";
import {
  along,
  dice,
  fill,
  flick,
  form,
  hair,
  INK,
  ink,
  LANDSCAPE,
  oval,
  path,
  ribbon,
  rule,
  soft,
  spanned,
  times,
} from "./pen.mjs";

const BROWN = "#9a7f58";
const DARK_BROWN = "#54412a";
const BACK = "M246 146C256 106 290 80 332 80C378 80 408 110 428 148C448 184 500 214 546 262C574 290 596 318 626 346";
const FRONT = "M246 166C252 192 244 216 244 254C244 346 312 424 410 426C490 428 552 396 626 366";
const BODY = `${BACK}L626 366C552 396 490 428 410 426C312 424 244 346 244 254C244 216 252 192 246 166Z`;
const BIB = "M230 130C262 108 310 106 334 132C352 156 344 184 356 214C372 256 352 304 314 322C290 334 262 336 236 330Z";
const BRANCH = [
  "M70 520C200 494 290 480 400 484C520 488 640 472 790 496",
  "M74 548C200 520 290 506 400 508C520 510 640 488 790 499",
];

function feather([x, y], [tipX, tipY], width, colour) {
  const [dx, dy] = [tipX - x, tipY - y];
  const scale = width / Math.hypot(dx, dy);
  const at = (share, side) => `${x + dx * share - dy * side * scale} ${y + dy * share + dx * side * scale}`;
  const lower = `M${at(0, 0.35)}C${at(0.5, 0.9)} ${at(0.98, 0.6)} ${at(1, 0)}`;
  const upper = `C${at(0.98, -0.5)} ${at(0.5, -0.5)} ${at(0, -0.35)}`;
  return [form(lower + upper, colour, rule(lower, 4, "#d9c49a", 0.7)), ink(lower + upper, 1.6)];
}

function featherRow(count, roots, tips, width, colour) {
  const [rootAt, tipAt] = [along(roots), along(tips)];
  return times(count, (_, share) => feather(rootAt(share), tipAt(share), width, colour));
}

function body(roll) {
  const down = (count, colour, opacity) =>
    times(count, () => {
      const [x, y] = [roll(240, 620), roll(80, 430)];
      const lie = y < 150 ? (x - 310) * 0.55 + (y - 90) * 0.3 : 94 - (x - 240) * (0.12 + Math.max(0, y - 200) * 0.0017);
      return hair(flick([x, y], lie + roll(-8, 8), roll(10, 22), -10), roll(0.7, 1.4), colour, opacity);
    });
  return form(
    BODY,
    "#f4efe4",
    soft(9, fill("M230 60L460 60L680 370L590 366L440 320L350 250L300 140L230 140Z", BROWN)),
    soft(14, ink("M370 310C430 370 520 370 600 350", 44, "#c9a977", 0.8)),
    soft(6, rule(BIB, 24, "#b4bac0")),
    soft(3, fill(BIB, "#e67a2e")),
    soft(14, fill(oval(282, 232, 26, 48), "#f8ab55"), fill(oval(340, 98, 38, 12, 14), "#c4ac84")),
    soft(14, ink("M250 310C300 420 440 450 626 366", 50, "#5d5346", 0.5)),
    soft(6, ink("M256 182C280 200 316 200 344 184", 10, "#a8481a", 0.5)),
    down(900, DARK_BROWN, 0.4),
    down(700, "#fff", 0.4),
  );
}

const wing = () => [
  soft(6, ink("M374 250C400 330 500 362 606 356", 22, INK, 0.4)),
  featherRow(6, "M410 296L450 262", "M556 358C580 362 606 360 628 352", 17, DARK_BROWN),
  featherRow(6, "M408 290L474 226", "M510 340C550 338 574 322 566 292", 20, "#75603f"),
  featherRow(7, "M382 258C400 244 424 220 440 200", "M436 318C476 306 500 280 504 246", 18, "#8a7049"),
  soft(4, fill("M366 226C370 190 410 170 440 190C470 220 450 250 420 268C390 284 364 262 366 226Z", BROWN)),
  times(3, (row) =>
    times(5 - row, (i) => ink(flick([384 + i * 14 - row * 3, 266 - i * 11 - row * 22], 30, 19, -115), 1.2, DARK_BROWN)),
  ),
  ink("M380 196C360 222 366 262 396 292", 2.2),
];

const leg = (x, lean) => [
  rule(`M${x + lean} 416L${x} 482`, 5, "#5b4232"),
  hair(
    `M${x} 480C${x - 14} 480 ${x - 24} 488 ${x - 22} 506M${x} 480C${x - 6} 488 ${x - 7} 498 ${x - 3} 511M${x} 480C${x + 12} 480 ${x + 20} 488 ${x + 19} 502`,
    6,
    "#3d2b20",
  ),
];

function branch(roll) {
  const surface = ribbon(...BRANCH);
  const bark = times(60, () => [roll(0.2, 0.9), roll(0, 0.94)]).map(([across, share]) =>
    ink(path(sample(6, (t) => surface(across, share + t * 0.05))), 1, DARK_BROWN),
  );
  const berry = (x, y) => [
    form(oval(x, y, 10), "#c8352b", soft(2, fill(oval(x - 3, y - 4, 3), "#fff"))),
    rule(oval(x, y, 10), 1.4),
  ];
  return [
    hair("M206 502C176 476 156 446 146 400M630 488C660 504 680 516 700 530", 9, DARK_BROWN),
    rule("M172 462C184 448 194 440 204 438M172 462C178 446 180 432 182 420M172 462L208 460", 1.8, DARK_BROWN),
    form(spanned(surface), "#b39b7c", soft(3, rule(BRANCH[1], 16, DARK_BROWN, 0.8)), bark),
    ink(BRANCH[0], 2),
    ink(`${BRANCH[1]}M70 520C69 530 71 542 74 548`, 3),
    leaf("M148 410C108 384 102 330 124 288", "M148 410C176 372 160 322 124 288", 1.8),
    leaf("M162 448C128 466 78 452 52 416", "M162 448C140 408 92 402 52 416", 1.8),
    leaf("M690 523C722 506 770 524 792 562", "M690 523C704 562 750 574 792 562", 1.8),
    [berry(183, 416), berry(207, 435), berry(214, 459)],
  ];
}

function draw() {
  const roll = dice(5);
  const [back, front] = [along(BACK), along(FRONT)];
  return [
    branch(roll),
    leg(378, 22),
    leg(436, 26),
    featherRow(4, "M580 362L580 324", "M742 428C756 424 764 414 764 400", 22, "#75603f"),
    body(roll),
    ink(BACK, 2.4),
    ink(FRONT, 2.2),
    times(16, (_, t) => hair(flick(front(0.3 + t * 0.55), 72 - 100 * t ** 0.8, roll(12, 22), -14), 1.6)),
    times(5, (_, t) => hair(flick(back(0.28 + t * 0.2), 22 + 26 * t, roll(10, 16), 10), 1.4)),
    wing(),
    form(
      "M252 142C232 144 212 152 196 160C214 166 234 170 252 169L266 160Z",
      "#3a312b",
      ink("M208 156C222 150 236 147 250 147", 3, "#998b7d"),
    ),
    ink("M198 160C222 159 246 158 272 162", 1.8, "#0d0b0a"),
    fill(oval(300, 142, 15), "#f6cf9a"),
    fill(oval(300, 142, 12.5), "#14100e"),
    fill(oval(296, 137, 3.4, 2.8), "#fff"),
  ];
}

export const bird = { ...LANDSCAPE, draw };
