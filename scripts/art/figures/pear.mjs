import { leaf } from "./leaf.mjs";
import { dice, fill, form, hair, ink, oval, PORTRAIT, rule, soft, times } from "./pen.mjs";

const OUTLINE = "#463a1c";
const LEFT =
  "M282 226C250 218 222 240 212 284C202 330 198 366 166 414C130 466 92 508 92 586C92 676 160 738 246 740C262 740 272 737 284 737";
const RIGHT =
  "C298 737 310 741 330 738C412 726 470 664 466 574C463 500 420 462 390 412C364 368 362 326 352 284C342 240 314 216 282 226";
const BODY = `${LEFT}${RIGHT}Z`;
const STALK =
  "M276 246C276 200 264 158 236 118C240 108 252 103 260 106C282 150 291 200 290 247C286 251 280 250 276 246Z";

function skin() {
  const roll = dice(7);
  const freckles = times(520, () =>
    fill(oval(roll(90, 470), roll(230, 740), roll(0.5, 1.3)), "#6b5320", roll(0.15, 0.6)),
  );
  return form(
    BODY,
    "#cfcb58",
    soft(30, fill(oval(215, 545, 85, 105), "#f3ec9a"), fill(oval(255, 320, 26, 70, 8), "#f0eb9c")),
    soft(42, fill(oval(350, 570, 84, 120), "#d9853c", 0.62)),
    soft(
      19,
      ink("M322 220C338 310 336 380 378 450C440 550 430 670 300 712C240 730 170 716 110 670", 84, "#55531a", 0.9),
    ),
    soft(14, ink("M205 400C250 440 320 440 372 410", 24, "#8a8a2c", 0.35)),
    soft(8, ink("M384 400C430 470 474 520 466 600C458 680 400 730 320 742", 24, "#cdbd6c", 0.8)),
    soft(9, rule(LEFT, 12, "#8f9636", 0.55)),
    soft(6, fill(oval(286, 243, 28, 11), "#5b4f1a", 0.85), ink("M290 250C310 256 330 276 344 300", 12, "#55531a", 0.5)),
    freckles,
    soft(10, fill(oval(192, 520, 22, 44, 24), "#fffef0", 0.95)),
    soft(6, fill(oval(243, 305, 7, 30, 10), "#fffef0", 0.85)),
  );
}

const draw = () => [
  soft(13, fill(oval(380, 716, 185, 38, -4), "#3c3830", 0.4)),
  soft(6, fill(oval(306, 730, 108, 17, -2), "#26221a", 0.8)),
  skin(),
  ink(LEFT, 2, OUTLINE),
  ink(`M284 737${RIGHT}`, 3, OUTLINE),
  ink("M254 240C266 256 298 258 314 240", 2, OUTLINE),
  hair("M276 188C290 172 304 164 330 158", 5, "#55602a"),
  leaf("M308 165C330 92 432 72 520 140", "M308 165C362 222 452 196 520 140", 2.2, "#2f3f20"),
  form(STALK, "#63431f", soft(2, ink("M279 244C279 200 268 158 243 118", 5, "#b58d54"))),
  rule(STALK, 1.5, "#33220f"),
  form(oval(248, 112, 13, 5.5, -27), "#c9a875"),
  rule(oval(248, 112, 13, 5.5, -27), 1.3, "#33220f"),
];

export const pear = { ...PORTRAIT, draw };
