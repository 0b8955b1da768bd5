import { along, dice, fill, flick, form, hair, ink, LANDSCAPE, oval, ribbon, rule, soft, step, times } from "./pen.mjs";

const LEAD = "#1d1c1c";
const UPPER_LID = "M172 408C204 392 232 338 300 304C390 260 530 266 616 330C640 348 660 364 684 374";
const LOWER_LID = "M172 408C186 424 218 414 252 420C320 434 380 456 460 450C550 444 620 410 684 374";
const OPENING = `${UPPER_LID}C620 410 550 444 460 450C380 456 320 434 252 420C218 414 186 424 172 408Z`;
const LOWER_RIM = "M226 426C310 442 380 472 464 466C556 460 630 424 690 380";
const CREASE = "M176 366C220 300 300 232 420 222C540 214 640 264 712 336";
const IRIS = [432, 352];

const skin = () => [
  soft(
    34,
    fill(oval(430, 345, 300, 150), LEAD, 0.11),
    fill(oval(170, 290, 44, 100, 16), LEAD, 0.24),
    fill(oval(680, 310, 50, 60), LEAD, 0.2),
  ),
  soft(15, ink(CREASE, 46, LEAD, 0.4), ink("M220 456C320 510 500 540 670 440", 22, LEAD, 0.22)),
  soft(4, ink(CREASE, 11, LEAD, 0.6)),
  soft(10, ink("M330 272C390 246 460 244 520 258", 20, "#fff", 0.8), fill(oval(146, 420, 20, 24), "#fff", 0.9)),
  soft(7, ink(LOWER_RIM, 22, LEAD, 0.4), ink(UPPER_LID, 26, LEAD, 0.35)),
  soft(1.5, ink("M236 423C316 438 380 464 462 458C553 452 625 417 686 377", 13, "#f1f0ef")),
  ink(CREASE, 2.8, LEAD, 0.85),
  ink(`${LOWER_RIM}M250 474C310 506 390 520 470 516`, 1.2, LEAD, 0.45),
];

function iris(roll) {
  const fibres = (count, from, length, colour) =>
    times(count, (i) => (i * 360) / count + roll(-2, 2)).map((angle) =>
      ink(
        flick(step(IRIS, angle, roll(...from)), angle + roll(-7, 7), roll(...length), roll(-18, 18)),
        roll(0.7, 2),
        colour,
        roll(0.3, 0.8),
      ),
    );
  return form(
    oval(...IRIS, 100),
    "#787776",
    soft(12, ink("M380 400C420 430 490 416 508 350", 40, "#dcdbda")),
    fibres(150, [40, 62], [22, 44], "#f2f2f2"),
    fibres(130, [34, 70], [18, 40], LEAD),
    soft(5, rule(oval(...IRIS, 100), 17, LEAD, 0.9), fill(oval(...IRIS, 47), LEAD, 0.5)),
    soft(1.2, fill(oval(...IRIS, 37), "#0a0a0a")),
  );
}

const eyeball = (roll) =>
  form(
    OPENING,
    "#f7f7f6",
    soft(22, fill(oval(670, 370, 62, 70), LEAD, 0.55), fill(oval(205, 390, 42, 60), LEAD, 0.42)),
    soft(0.8, iris(roll)),
    soft(11, rule(UPPER_LID, 52, LEAD, 0.55)),
    soft(3, rule(LOWER_LID, 7, LEAD, 0.35), fill("M166 408L226 364C238 384 238 404 230 424Z", "#b5b3b1", 0.7)),
    ink("M226 366C238 384 238 402 230 418M204 388C213 396 213 408 208 417", 1.8, LEAD, 0.7),
    soft(
      1,
      fill(oval(196, 405, 6, 3, -25), "#fff"),
      fill("M382 320C390 314 402 311 415 311L412 338C402 338 390 341 381 346C378 337 379 328 382 320Z", "#fff"),
    ),
    soft(1.5, fill(oval(474, 380, 7, 4.5, -40), "#fff", 0.85), ink("M360 437C400 446 440 448 490 443", 3, "#fff", 0.9)),
  );

function lashes(roll) {
  const [upper, lower] = [along(UPPER_LID), along(LOWER_RIM)];
  const tuft = (root, angle, length, bend, width) =>
    times(3, (i) =>
      hair(
        flick(
          [root[0] + (i - 1) * roll(3, 7), root[1] - 2],
          angle - (i - 1) * 9 + roll(-9, 9),
          length * roll(0.65, 1.05),
          bend,
        ),
        width * roll(0.6, 1),
        LEAD,
      ),
    );
  return [
    times(32, (_, t) =>
      tuft(
        upper(0.2 + 0.77 * t + roll(-0.008, 0.008)),
        -128 + 150 * t ** 0.7,
        22 + 70 * t ** 0.8,
        18 - 84 * t ** 0.6,
        2 + 2.2 * t,
      ),
    ),
    times(19, (_, t) =>
      tuft(lower(0.2 + 0.75 * t + roll(-0.015, 0.015)), 100 - 76 * t, 16 + 32 * t ** 0.7, 40 * t, 1.1 + t),
    ),
  ];
}

function eyebrow(roll) {
  const [under, over] = [
    "M132 200C260 150 440 116 570 136C650 150 720 190 776 236",
    "M126 138C250 88 440 56 584 82C664 104 730 166 776 236",
  ];
  const brow = ribbon(under, over);
  const hairs = times(620, () => {
    const [across, share] = [roll(0, 0.95), roll(0, 0.95)];
    const lie = -22 + 62 * share ** 1.7 - 62 * Math.exp(-share * 9) + (across - 0.6) * 36 * Math.min(1, share * 4);
    return hair(
      flick(brow(across, share), lie - 10 + roll(-7, 7), roll(24, 48), 20),
      roll(0.8, 1.9),
      LEAD,
      roll(0.35, 0.85),
    );
  });
  return [soft(11, ink("M150 160C280 116 440 88 576 110C656 128 724 180 772 232", 46, LEAD, 0.36)), hairs];
}

function draw() {
  const roll = dice(11);
  return [
    skin(),
    eyeball(roll),
    ink(LOWER_LID, 2, LEAD, 0.8),
    ink(UPPER_LID, 5, LEAD),
    soft(1, ink("M260 328C330 266 520 250 616 326C644 348 664 364 696 374", 12, LEAD)),
    lashes(roll),
    eyebrow(roll),
  ];
}

export const eye = { ...LANDSCAPE, draw };
