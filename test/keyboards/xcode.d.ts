// The package has no types. This is the part that xcode-project.ts uses.
declare module 'xcode' {
  interface ParsedProject {
    /** `objects` is keyed by `isa` and then by id. An `<id>_comment` key holds a string. */
    hash: { project: { rootObject: string; objects: Record<string, Record<string, unknown>> } };
  }

  export function project(filePath: string): { parseSync: () => ParsedProject };
}
