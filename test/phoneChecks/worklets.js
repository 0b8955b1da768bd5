import { transformFileSync, traverse } from "@babel/core";
import { fileOf, finding, programOf } from "./modules";
import { JS_LIBRARY, PARAMETER, UI_LIBRARY, createOriginFinder, isPath } from "./origins";

const TIMER = /^set(Timeout|Interval|Immediate)$/;
const CALLS_ITS_ARGUMENT = /^(every|filter|find(Last)?(Index)?|flatMap|forEach|from|map|reduce(Right)?|some|sort)$/;
const HANDS_TO_JS = /^(runOnJS|scheduleOnRN)$/;
const REACT_CALLBACK = /^on[A-Z]/;
const COMPONENT = /^[A-Z]/;

const positionOf = ({ node }) => node.body.loc.start.index;
const workletPositions = new Map();

// The real plugin says which functions become worklets, whether by a directive or by where they are passed.
function findWorkletPositions(file) {
  const positions = new Set();
  const plugins = ["@babel/plugin-syntax-jsx", ["react-native-worklets/plugin", { disableSourceMaps: true }]];
  traverse(transformFileSync(file, { configFile: false, plugins, ast: true, code: false }).ast, {
    MemberExpression({ node, scope }) {
      if (node.property.name === "__workletHash")
        positions.add(positionOf(scope.getBinding(node.object.name).path.get("init")));
    },
  });
  return positions;
}

function isWorklet(path) {
  if (!path.isFunction()) return false;
  const file = fileOf(path);
  if (!workletPositions.has(file)) workletPositions.set(file, findWorkletPositions(file));
  return workletPositions.get(file).has(positionOf(path));
}

function isInJsGesture(worklet) {
  let chain = worklet.parentPath;
  while (chain.key === "object" || chain.key === "callee") chain = chain.parentPath;
  for (let { node } = chain; node?.callee; node = node.callee.object) {
    if (node.callee.property?.name === "runOnJS" && node.arguments[0]?.value === true) return true;
  }
  return false;
}

const isWithin = (path, worklet) => path === worklet || path.isDescendant(worklet);
const rootOf = (path) => (path.node.object ? rootOf(path.get("object")) : path);

// A worklet's outer names are copied when it is defined, and unpacked only inside its body.
function captureFault(reference, worklet) {
  const { name } = reference.node;
  const binding = reference.scope.getBinding(name);
  if (!binding || isWithin(binding.path, worklet)) return null;
  if (reference.node.start < worklet.node.body.start) return `uses ${name} in a default parameter`;

  const isReadyEarly = binding.kind === "module" || (binding.kind === "hoisted" && !isWorklet(binding.path));
  const isInSamePass = binding.scope.getFunctionParent() === worklet.parentPath.scope.getFunctionParent();
  const comesLater = binding.path.node.end > worklet.node.start;
  return isInSamePass && comesLater && !isReadyEarly ? `uses ${name} before it is defined` : null;
}

function calleeFault(callee, worklet, originOf) {
  const root = rootOf(callee);
  if (!root.isIdentifier()) return null;
  const name = callee.node.property?.name ?? root.node.name;
  const binding = root.scope.getBinding(root.node.name);
  if (!binding) return TIMER.test(name) ? `starts a timer with ${name}` : null;

  const origin = originOf(callee);
  const isCaptured = !isWithin(binding.path, worklet);
  const fault = `calls ${callee}, which is not a worklet`;
  if (isPath(origin)) return origin.find(isWorklet) ? null : fault;
  if (!isCaptured || origin === UI_LIBRARY) return null;
  // A parameter is checked where it is passed. A component's props cannot be, so its `on…` ones count as plain.
  if (origin === PARAMETER)
    return REACT_CALLBACK.test(name) && COMPONENT.test(binding.scope.block.id?.name ?? "") ? fault : null;
  // A method is most likely an array's or a shared value's, unless its object is a library's, such as a store.
  return callee === root || (origin === JS_LIBRARY && binding.scope.path.isProgram()) ? fault : null;
}

function callFaults(call, worklet, originOf) {
  const callee = call.get("callee");
  const [first, second] = call.get("arguments");
  if (HANDS_TO_JS.test(callee.node.name)) {
    const target = originOf(first);
    return isPath(target) && target.isDescendant(worklet) ? [`hands ${callee} a function made inside the worklet`] : [];
  }
  const method = callee.node.property?.name;
  const callback = CALLS_ITS_ARGUMENT.test(method) && (method === "from" ? second : first);
  return (callback ? [callee, callback] : [callee]).map((called) => calleeFault(called, worklet, originOf));
}

// A hook that calls one of its arguments from a worklet must be given a worklet.
function argumentFaults(call, { originOf, originOfDeclared }) {
  const hook = originOf(call.get("callee"));
  if (!isPath(hook) || !hook.isFunction() || isWorklet(hook)) return [];
  const isCalledByWorklet = (reference) => reference.key === "callee" && reference.find(isWorklet);
  const isPlain = (origin) => origin === JS_LIBRARY || (isPath(origin) && !origin.find(isWorklet));

  return Object.entries(hook.scope.bindings)
    .filter(([, binding]) => binding.kind === "param" && binding.referencePaths.some(isCalledByWorklet))
    .filter(([name, { path }]) => isPlain(originOfDeclared(path.getBindingIdentifierPaths()[name], call)))
    .map(([name]) => `in ${call.get("callee")} calls ${name}, which is not a worklet`);
}

/** What a worklet can do in a browser, where all code shares one thread, but not on a phone. */
export function findWorkletFaults(file, platform) {
  const origins = createOriginFinder(platform);
  const findings = new Set();
  const report = (path, fault) => fault && findings.add(finding(path, `a worklet ${fault}`));

  programOf(file).traverse({
    CallExpression: (call) => argumentFaults(call, origins).forEach((fault) => report(call, fault)),
    Function(worklet) {
      if (!isWorklet(worklet)) return;
      worklet.traverse({
        ReferencedIdentifier: (reference) => void report(reference, captureFault(reference, worklet)),
        "CallExpression|OptionalCallExpression|NewExpression"(call) {
          if (!isInJsGesture(worklet))
            callFaults(call, worklet, origins.originOf).forEach((fault) => report(call, fault));
        },
      });
    },
  });
  return [...findings];
}
