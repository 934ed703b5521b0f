// The one table of TanStack Query keys. Everything under `library` is refetched when the library changes.
export const queryKeys = {
  startup: ["startup"],
  permission: (name: string) => ["permission", name],
  library: {
    root: ["library"],
    assets: (filter: object) => ["library", "assets", filter],
    allAssets: (filter: object) => ["library", "allAssets", filter],
    cover: (window: object) => ["library", "cover", window],
  },
  healthRuns: ["healthRuns"],
  screenshot: (imageUri: string) => ["screenshot", imageUri],
  bestCuts: (assetIds: readonly string[]) => ["bestCuts", assetIds],
  clipUri: (clipId: string) => ["clip", clipId, "uri"],
  clipFrame: (clipId: string, timeMs: number) => ["clip", clipId, "frame", timeMs],
  photoSample: (path: string) => ["photoSample", path],
  remoteProjects: (userId: string) => ["remoteProjects", userId],
} as const;
