import { finding, programOf } from "./modules";

const names = (text) => new Set(text.trim().split(/\s+/));

// Read from lib/VM/JSLib and lib/InternalJavaScript of Hermes 250829098, React Native's Libraries/Core and Expo's
// src/winter. A test fails when the engine changes, so that they are read again.
export const HERMES_RELEASE = "250829098";

const GLOBALS = names(`
  AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean DataView Date Error EvalError
  Float32Array Float64Array Function HermesInternal Infinity Int16Array Int32Array Int8Array Intl JSON Map Math NaN
  Number Object Promise Proxy RangeError ReferenceError Reflect RegExp Set String Symbol SyntaxError TextEncoder
  TypeError URIError Uint16Array Uint32Array Uint8Array Uint8ClampedArray WeakMap WeakRef WeakSet arguments atob btoa
  decodeURI decodeURIComponent encodeURI encodeURIComponent globalThis isFinite isNaN parseFloat parseInt undefined

  AbortController AbortSignal Blob CustomEvent DOMRect ErrorUtils Event EventTarget File FileReader FormData Headers
  Request Response URL URLSearchParams WebSocket XMLHttpRequest __DEV__ alert cancelAnimationFrame cancelIdleCallback
  clearImmediate clearInterval clearTimeout console exports fetch global module navigator performance process
  queueMicrotask requestAnimationFrame requestIdleCallback require self setImmediate setInterval setTimeout window

  DOMException ReadableStream TextDecoder TextDecoderStream TextEncoderStream TransformStream WritableStream
  structuredClone
`);
const GLOBAL_OBJECTS = names("global globalThis self window");

// The app's own polyfill supplies PluralRules.
const ONLY_MEMBERS = {
  Intl: names("Collator DateTimeFormat NumberFormat PluralRules getCanonicalLocales"),
  navigator: names("product"),
};
const MISSING_STATICS = names(`
  Array.fromAsync Map.groupBy Math.f16round Math.sumPrecise Object.groupBy JSON.isRawJSON JSON.rawJSON RegExp.escape
  Symbol.asyncDispose Symbol.dispose Symbol.species Symbol.unscopables Uint8Array.fromBase64 Uint8Array.fromHex
`);
const MISSING_METHODS = names(`
  formatRange formatRangeToParts getFloat16 getOrInsert getOrInsertComputed setFloat16 setFromBase64 setFromHex
  toBase64 toHex toSorted transferToFixedLength
`);
const ITERATOR_SOURCES = names("entries keys matchAll values");
const ITERATOR_HELPERS = names("drop every filter find flatMap forEach map reduce some take toArray");

const isGlobal = (path) => path.isIdentifier() && !path.scope.getBinding(path.node.name);

function isIterator(path) {
  const source = path.isCallExpression() && path.node.callee;
  return ITERATOR_SOURCES.has(source.property?.name) && source.object.name !== "Object";
}

function missingMember(path) {
  const object = path.get("object");
  const { name } = path.node.property;
  if (isGlobal(object)) {
    const owner = object.node.name;
    const present = GLOBAL_OBJECTS.has(owner) ? GLOBALS : ONLY_MEMBERS[owner];
    const isMissing = present ? !present.has(name) : MISSING_STATICS.has(`${owner}.${name}`);
    return isMissing && `${owner}.${name}`;
  }
  if (path.key !== "callee") return false;
  return (
    (MISSING_METHODS.has(name) && name) || (ITERATOR_HELPERS.has(name) && isIterator(object) && `Iterator#${name}`)
  );
}

// Testing for a built-in, or supplying it, is not using it.
const isUse = (path) =>
  !path.parentPath.isUnaryExpression({ operator: "typeof" }) &&
  !(path.parentPath.isAssignmentExpression() && path.key === "left");

/** Built-ins that browsers and Node have, and Hermes with React Native's and Expo's polyfills has not. */
export function findMissingBuiltIns(file) {
  const findings = [];
  const report = (path, name) => name && isUse(path) && findings.push(finding(path, `Hermes has no ${name}`));

  programOf(file).traverse({
    ReferencedIdentifier: (path) => void report(path, isGlobal(path) && !GLOBALS.has(path.node.name) && path.node.name),
    "MemberExpression|OptionalMemberExpression": (path) =>
      void report(path, !path.node.computed && missingMember(path)),
  });
  return findings;
}
