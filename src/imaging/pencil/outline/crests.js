import { defineShader } from "../../shader";
import { FLOW } from "./flow";

// Each pixel near a crest of the energy holds the crest's normal, its distance along that normal, and its height.
const CRESTS = defineShader(`${FLOW}
uniform shader energy;
uniform float reach;

half4 main(float2 p) {
  float2 n = normalOf(flow.eval(p).rgb);
  float here = energy.eval(p).r;
  float ahead = energy.eval(p + reach * n).r;
  float behind = energy.eval(p - reach * n).r;
  float bend = 2.0 * here - ahead - behind;
  float offset = 0.5 * (ahead - behind) / max(bend, 1e-4);
  float height = bend > 0.002 && abs(offset) < 1.0 ? max(here, energy.eval(p + offset * reach * n).r) : 0.0;
  return half4(atan(n.y, n.x) / 3.14159265, saturate(0.5 + offset * reach / 8.0), height, 1.0);
}`);

/** The crests of `energy`, compared `reach` pixels (at most 4) to each side across the `flow`. */
export const markCrests = (shade, maps, factor) => shade(CRESTS, maps, factor);
