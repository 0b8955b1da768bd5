import { parseSync, traverse, types } from "@babel/core";
import { resolve } from "metro-resolver";
import { existsSync, readFileSync, statSync } from "node:fs";
import { dirname, join, relative } from "node:path";

const SOURCE = /\.([cm]?js|[jt]sx?)$/;

const readJson = (file) => (existsSync(file) ? JSON.parse(readFileSync(file, "utf8")) : null);

function lookUp(path) {
  if (!existsSync(path)) return { exists: false };
  return { exists: true, type: statSync(path).isFile() ? "f" : "d", realPath: path };
}

function packageOf(file, rootPath = file) {
  if (rootPath === dirname(rootPath) || rootPath.endsWith("node_modules")) return null;
  const packageJson = readJson(join(rootPath, "package.json"));
  if (!packageJson) return packageOf(file, dirname(rootPath));
  return { rootPath, packageJson, packageRelativePath: relative(rootPath, file) };
}

const METRO_ON_PHONES = {
  assetExts: new Set(),
  sourceExts: ["ts", "tsx", "mjs", "js", "jsx", "json", "cjs"],
  mainFields: ["react-native", "browser", "main"],
  preferNativePlatform: true,
  isESMImport: true,
  unstable_enablePackageExports: true,
  unstable_conditionNames: ["react-native"],
  unstable_conditionsByPlatform: {},
  unstable_logWarning: () => {},
  nodeModulesPaths: [],
  doesFileExist: (path) => lookUp(path).type === "f",
  fileSystemLookup: lookUp,
  getPackage: readJson,
  getPackageForModule: packageOf,
};

const programs = new Map();

/** The file's syntax tree as a Babel path. */
export function programOf(file) {
  if (!programs.has(file)) {
    traverse(parseSync(readFileSync(file, "utf8"), { filename: file }), {
      Program(path) {
        programs.set(file, path);
        path.setData("file", file);
        path.stop();
      },
    });
  }
  return programs.get(file);
}

export const fileOf = (path) => path.scope.getProgramParent().path.getData("file");

export const finding = (path, text) => `${relative(".", fileOf(path))}:${path.node.loc.start.line} ${text}`;

/** The program that an import or re-export reaches on a phone, or null for a picture or data. */
export function importedProgram(declaration, platform) {
  const context = { ...METRO_ON_PHONES, originModulePath: fileOf(declaration) };
  const { filePath } = resolve(context, declaration.node.source.value, platform);
  return SOURCE.test(filePath) ? programOf(filePath) : null;
}

export const importedName = ({ node }) => node.imported?.name ?? "default";

const isType = ({ node }) =>
  [node.exportKind, node.importKind].includes("type") ||
  node.declare ||
  /^TS(Interface|TypeAlias|Declare)/.test(node.type);

// React Native lists its exports in one object. Other CommonJS is too free to rule a name out.
function findCommonJsExport(program, name) {
  const assignment = program.node.body.find(({ expression }) =>
    types.matchesPattern(expression?.left, "module.exports"),
  );
  const assigned = assignment?.expression.right;
  const properties = (assigned?.expression ?? assigned)?.properties;
  return !properties || name === "default" || properties.some(({ key }) => key?.name === name) ? program : undefined;
}

function findInStatement(statement, name, platform) {
  const follow = (declaration, inner) => findExport(importedProgram(declaration, platform), inner, platform);
  if (statement.isExportAllDeclaration()) return name === "default" ? undefined : follow(statement, name);
  if (statement.isExportDefaultDeclaration()) return name === "default" ? statement.get("declaration") : undefined;

  const declaration = statement.get("declaration");
  if (declaration.node) {
    if (isType(declaration)) return undefined;
    return declaration.node.id?.name === name
      ? declaration.get("id")
      : declaration.getBindingIdentifierPaths(false, true)[name];
  }

  const specifier = statement.get("specifiers").find((each) => each.node.exported.name === name && !isType(each));
  if (!specifier?.isExportSpecifier()) return specifier;
  if (statement.node.source) return follow(statement, specifier.node.local.name);
  const origin = statement.scope.getBinding(specifier.node.local.name)?.path;
  if (!origin?.isImportSpecifier()) return specifier.get("local");
  return isType(origin) || isType(origin.parentPath) ? undefined : follow(origin.parentPath, importedName(origin));
}

/** Where the value exported under a name is defined, or undefined if there is no such value. */
export function findExport(program, name, platform) {
  if (!program) return undefined;
  const body = program.get("body");
  const isModule = body.some((each) => each.isImportOrExportDeclaration() && each.node.importKind !== "typeof");
  if (!isModule) return findCommonJsExport(program, name);
  for (const statement of body.filter((each) => each.isExportDeclaration() && !isType(each))) {
    const definition = findInStatement(statement, name, platform);
    if (definition) return definition;
  }
}
