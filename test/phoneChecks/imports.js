import { findExport, finding, importedName, importedProgram, programOf } from "./modules";

function usesOf(specifier) {
  if (!specifier.isImportNamespaceSpecifier()) return [{ name: importedName(specifier), path: specifier }];
  return specifier.scope
    .getBinding(specifier.node.local.name)
    .referencePaths.filter(({ key, parent }) => key === "object" && !parent.computed)
    .map((path) => ({ name: path.parent.property.name, path }));
}

/** Imported names that the module's phone entry does not export. The bundler lets them through as undefined. */
export function findMissingImports(file, platform) {
  const declarations = programOf(file)
    .get("body")
    .filter((statement) => statement.isImportDeclaration());

  return declarations.flatMap((declaration) => {
    const program = importedProgram(declaration, platform);
    return declaration
      .get("specifiers")
      .flatMap(usesOf)
      .filter(({ name }) => program && !findExport(program, name, platform))
      .map(({ name, path }) => finding(path, `${declaration.node.source.value} does not export ${name}`));
  });
}
