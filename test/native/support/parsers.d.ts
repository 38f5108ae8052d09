// Neither package ships types; these declare the calls that the tests use.

declare module 'plist' {
  export function parse(xml: string): unknown;
}

declare module 'xcode' {
  export function project(pbxprojPath: string): {
    parseSync(): { hash: { project: { objects: unknown } } };
  };
}
