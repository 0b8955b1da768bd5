import { Skia } from "@shopify/react-native-skia";

const PRELUDE = `
float greyOf(float3 colour) { return dot(colour, float3(0.299, 0.587, 0.114)); }
`;

/**
 * Turns SkSL into `(values, toChild) => SkShader`, compiled on first use. `values` holds every uniform and child by
 * its name in the source; `toChild` turns a child's value into a shader.
 */
export function defineShader(source) {
  const childNames = [...source.matchAll(/uniform shader (\w+)/g)].map((match) => match[1]);
  let effect;
  return (values, toChild = (child) => child) => {
    effect ??= Skia.RuntimeEffect.Make(PRELUDE + source);
    const uniformNames = Array.from({ length: effect.getUniformCount() }, (_, index) => effect.getUniformName(index));
    return effect.makeShaderWithChildren(
      uniformNames.flatMap((name) => values[name]),
      childNames.map((name) => toChild(values[name])),
    );
  };
}
