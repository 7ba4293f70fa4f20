// Reads declarations from the Swift files by pattern. It relies on their two-space indentation.
import fs from 'node:fs';
import path from 'node:path';

const REPOSITORY_DIRECTORY = path.dirname(__dirname);

/** The concatenated Swift files under `directory`, which is relative to the repository. */
export function readSwiftSource(directory) {
  const absoluteDirectory = path.join(REPOSITORY_DIRECTORY, directory);
  return fs
    .readdirSync(absoluteDirectory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.swift'))
    .map((fileName) => fs.readFileSync(path.join(absoluteDirectory, fileName), 'utf8'))
    .join('\n');
}

export const TARGET_SOURCE = readSwiftSource('targets');
export const MODULE_SOURCE = readSwiftSource('modules/levowing-surfaces');

/** The first capture group of each match of the global `pattern`. */
export function listCaptures(source, pattern) {
  const captures = [...source.matchAll(pattern)].map((match) => match[1]);
  if (captures.length === 0) throw new Error(`No Swift source matches ${pattern}`);
  return captures;
}

export function getTypeBody(typeName) {
  const pattern = new RegExp(`^(?:struct|enum) ${typeName}\\b.*{\\n([^]*?)^}`, 'gm');
  return listCaptures(TARGET_SOURCE + MODULE_SOURCE, pattern)[0];
}

export function listEnumCases(typeName) {
  return listCaptures(getTypeBody(typeName), /^ {2}case (\w+)$/gm);
}

/** The Swift type of each stored property, by property name. */
export function getPropertyTypes(typeName) {
  const pattern = /^ {2}(?:@Field )?(?:let|var) (\w+): ([^{=\n]+?)(?: = .+)?$/gm;
  const matches = [...getTypeBody(typeName).matchAll(pattern)];
  return Object.fromEntries(matches.map(([, name, swiftType]) => [name, swiftType]));
}

const SCALAR_VALIDATORS = {
  Bool: (value) => typeof value === 'boolean',
  Date: (value) => /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/.test(value),
  DoseMode: (value) => listEnumCases('DoseMode').includes(value),
  Double: Number.isFinite,
  Int: Number.isInteger,
  String: (value) => typeof value === 'string',
};

/** The paths in `value` that Swift cannot decode as `swiftType`. A missing optional counts too. */
export function listDecodingErrors(value, swiftType, valuePath = swiftType) {
  const isOptional = swiftType.endsWith('?');
  if (value === null) return isOptional ? [] : [valuePath];
  if (value === undefined) return [valuePath];

  const typeName = isOptional ? swiftType.slice(0, -1) : swiftType;
  if (SCALAR_VALIDATORS[typeName]) return SCALAR_VALIDATORS[typeName](value) ? [] : [valuePath];

  const elementType = typeName.match(/^\[(?:String: )?(\w+)]$/)?.[1];
  const childTypes = elementType
    ? Object.keys(value).map((key) => [key, elementType])
    : Object.entries(getPropertyTypes(typeName));
  return childTypes.flatMap(([key, childType]) =>
    listDecodingErrors(value[key], childType, `${valuePath}.${key}`),
  );
}
