import { findExport, importedName, importedProgram } from "./modules";

// The origin of a value is the path of the function, object or module that it is, or else one of these.
export const PARAMETER = "parameter";
export const UI_LIBRARY = "library made for worklets";
export const JS_LIBRARY = "other library";
const UNKNOWN = "unknown";

const UI_LIBRARIES = /^(react-native-(reanimated|worklets)|@shopify\/react-native-skia)$/;

export const isPath = (origin) => typeof origin !== "string";

/** Follows an expression, or a declared name, back through names, imports, members and calls. */
export function createOriginFinder(platform) {
  const following = new Set();

  function memberOf(origin, name) {
    if (!isPath(origin)) return origin;
    if (origin.isProgram()) return originOf(findExport(origin, name, platform));
    if (!origin.isObjectExpression()) return UNKNOWN;
    const property = origin.get("properties").findLast(({ node }) => node.key?.name === name);
    return originOf(property?.isObjectProperty() ? property.get("value") : property);
  }

  function resultOf(origin) {
    if (!isPath(origin)) return origin;
    if (!origin.isFunction()) return UNKNOWN;
    const body = origin.get("body");
    if (!body.isBlockStatement()) return originOf(body);
    return originOf(
      body
        .get("body")
        .findLast((statement) => statement.isReturnStatement())
        ?.get("argument"),
    );
  }

  function originOfImport(specifier) {
    const source = specifier.parent.source.value;
    if (!source.startsWith(".")) return UI_LIBRARIES.test(source) ? UI_LIBRARY : JS_LIBRARY;
    const program = importedProgram(specifier.parentPath, platform) ?? UNKNOWN;
    return specifier.isImportNamespaceSpecifier() ? program : memberOf(program, importedName(specifier));
  }

  // For a parameter, `call` is the call whose argument is wanted.
  function originOfDeclared(target, call) {
    const { parentPath: parent } = target;
    if (parent.isFunction()) return originOf(call?.get("arguments")[target.key]);
    if (parent.isVariableDeclarator()) return originOf(parent.get("init"));
    if (parent.isObjectProperty()) return memberOf(originOfDeclared(parent.parentPath, call), parent.node.key.name);
    if (parent.isAssignmentPattern()) return originOfDeclared(parent, call);
    return parent.isArrayPattern() ? memberOf(originOfDeclared(parent, call), target.key) : UNKNOWN;
  }

  function originOfName({ scope, node: { name } }) {
    const binding = scope.getBinding(name);
    if (!binding) return UNKNOWN;
    if (binding.kind === "param") return PARAMETER;
    if (binding.kind === "module") return originOfImport(binding.path);
    return binding.path.isFunction() ? binding.path : originOfDeclared(binding.path.getBindingIdentifierPaths()[name]);
  }

  function originOfExpression(path) {
    if (path.isFunction() || path.isObjectExpression()) return path;
    if (path.isIdentifier()) return originOfName(path);
    // An entry picked from a table at run time is as unknowable as a parameter.
    if (path.node.computed) return PARAMETER;
    if (path.node.object) return memberOf(originOf(path.get("object")), path.node.property.name);
    if (!path.isCallExpression()) return UNKNOWN;
    if (path.node.callee.name === "useCallback") return originOf(path.get("arguments.0"));
    return resultOf(originOf(path.get(path.node.callee.name === "useMemo" ? "arguments.0" : "callee")));
  }

  function originOf(path) {
    if (!path?.node || following.has(path)) return UNKNOWN;
    following.add(path);
    const origin = originOfExpression(path);
    following.delete(path);
    return origin;
  }

  return { originOf, originOfDeclared };
}
