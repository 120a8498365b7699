import path from 'node:path';
import { project } from 'xcode';
import { IOS_DIRECTORY } from './programs';

/** An element of a list of object ids. */
interface Reference {
  value: string;
}

/** The properties that the tests read. Which of them an object has depends on its `isa`. */
export interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  mainGroup?: string;
  fileRef?: string;
  productRef?: string;
  productName?: string;
  productReference?: string;
  target?: string;
  dstSubfolderSpec?: number;
  children?: Reference[];
  targets?: Reference[];
  buildPhases?: Reference[];
  dependencies?: Reference[];
  files?: Reference[];
}

const projectPath = path.join(IOS_DIRECTORY, 'Ebbkey.xcodeproj/project.pbxproj');
const { rootObject, objects } = project(projectPath).parseSync().hash.project;
export const objectsById = new Map(
  Object.values(objects).flatMap((section) => Object.entries(section)),
);

export function getObject(id = ''): ProjectObject {
  if (!objectsById.has(id)) throw new Error(`project.pbxproj has no object with id "${id}"`);
  return objectsById.get(id) as ProjectObject;
}

export function getObjects(references: Reference[] = []): ProjectObject[] {
  return references.map(({ value }) => getObject(value));
}

export function getTarget(name: string): ProjectObject {
  const target = getObjects(getObject(rootObject).targets).find((object) => object.name === name);
  if (target === undefined) throw new Error(`project.pbxproj has no target named "${name}"`);
  return target;
}

export function findBuildPhase(target: ProjectObject, isa: string): ProjectObject | undefined {
  return getObjects(target.buildPhases).find((phase) => phase.isa === isa);
}

/** Returns the files under `node`, relative to ios/. Build products and SDK files are omitted. */
export function listFilePaths(
  node = getObject(getObject(rootObject).mainGroup),
  parentPath = '',
): string[] {
  if (node.sourceTree !== '"<group>"') return [];
  const nodePath = path.posix.join(parentPath, node.path?.replaceAll('"', '') ?? '');
  if (node.isa !== 'PBXGroup') return [nodePath];
  return getObjects(node.children).flatMap((child) => listFilePaths(child, nodePath));
}
