// The library adapter, on the replies of expo-media-library and expo-image-picker.
import { beforeEach, describe, expect, jest, test } from "@jest/globals";
import { copyAsync } from "expo-file-system/legacy";
import { launchImageLibraryAsync } from "expo-image-picker";
import {
  Asset,
  getPermissionsAsync,
  requestPermissionsAsync,
  type PermissionResponse,
} from "expo-media-library";
import { library } from "../../native/library/library.adapter";

const mockQuery = {
  ...Object.fromEntries(
    ["eq", "gte", "lte", "orderBy", "offset", "limit"].map((name) => [name, jest.fn().mockReturnThis()]),
  ),
  exeForMetadata: jest.fn(async (): Promise<object[]> => []),
};
const mockAsset = {
  getMediaType: jest.fn(async () => "video"),
  getModificationTime: jest.fn(async () => 1),
  getUri: jest.fn(async () => "file:///DCIM/original"),
};

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-media-library", () => ({
  AssetField: { CREATION_TIME: "creationTime", MEDIA_TYPE: "mediaType" },
  MediaType: { IMAGE: "image", VIDEO: "video" },
  Query: jest.fn(() => mockQuery),
  Asset: Object.assign(
    jest.fn((id) => ({ id, ...mockAsset })),
    { create: jest.fn() },
  ),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const QUERY = { mediaType: "video", order: "oldest-first", offset: 0, limit: 90 } as const;

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  [{ status: "granted", accessPrivileges: "all", canAskAgain: true }, "granted"],
  [{ status: "granted", accessPrivileges: "limited", canAskAgain: true }, "limited"],
  [{ status: "undetermined", accessPrivileges: "none", canAskAgain: true }, "undetermined"],
  [{ status: "denied", accessPrivileges: "none", canAskAgain: false }, "denied"],
])("the permission reply %j is %s", async (response, expectedState) => {
  jest.mocked(getPermissionsAsync).mockResolvedValue(response as PermissionResponse);
  expect(await library.getPermission()).toBe(expectedState);
});

describe("listing", () => {
  test("keeps an iOS video's milliseconds", async () => {
    const metadata = { id: "ph://ABC/L0/001", mediaType: "video", width: 1080, height: 1920 };
    mockQuery.exeForMetadata.mockResolvedValueOnce([
      { ...metadata, creationTime: 1798927500000, duration: 8200 },
    ]);
    expect(await library.listAssets(QUERY)).toEqual([
      { ...metadata, previewUri: metadata.id, capturedAtMs: 1798927500000, durationMs: 8200 },
    ]);
  });

  test("accepts an Android photo without time, size or duration", async () => {
    const id = "content://media/external/images/media/12";
    mockQuery.exeForMetadata.mockResolvedValueOnce([
      { id, mediaType: "image", width: null, height: null, creationTime: null, duration: null },
    ]);
    expect(await library.listAssets({ ...QUERY, mediaType: "photo" })).toEqual([
      { id, previewUri: id, mediaType: "photo", width: 0, height: 0, capturedAtMs: null, durationMs: 0 },
    ]);
  });

  test("passes the page, the order and integer time bounds", async () => {
    await library.listAssets({
      ...QUERY,
      order: "newest-first",
      offset: 180,
      window: { fromMs: 0.5, toMs: 9.5 },
    });
    expect(Object.entries(mockQuery).map(([name, { mock }]) => [name, ...mock.calls.flat()])).toEqual([
      ["eq", "mediaType", "video"],
      ["gte", "creationTime", 1],
      ["lte", "creationTime", 9],
      ["orderBy", { key: "creationTime", ascending: false }],
      ["offset", 180],
      ["limit", 90],
      ["exeForMetadata"],
    ]);
  });
});

describe("an asset's file", () => {
  test("is one app-owned copy for an iOS video", async () => {
    const [uri] = await Promise.all([
      library.getFileUri("ph://A/L0/001"),
      library.getFileUri("ph://A/L0/001"),
    ]);
    expect(jest.mocked(copyAsync).mock.calls).toEqual([[{ from: "ph://A/L0/001", to: uri }]]);
  });

  test("can be requested again after an iCloud download fails", async () => {
    jest.mocked(copyAsync).mockRejectedValueOnce(new Error("Failed to copy asset"));
    await expect(library.getFileUri("ph://B/L0/001")).rejects.toThrow("Failed to copy");
    expect(await library.getFileUri("ph://B/L0/001")).toMatch(/\.mov$/);
  });

  test("is copied again after the video is edited", async () => {
    const earlierUri = await library.getFileUri("ph://C/L0/001");
    mockAsset.getModificationTime.mockResolvedValueOnce(2);
    expect(await library.getFileUri("ph://C/L0/001")).not.toBe(earlierUri);
  });

  test.each([
    ["ph://D/L0/001", "image"],
    ["content://media/external/video/media/7", "video"],
  ])("is the library's own for %s", async (assetId, mediaType) => {
    mockAsset.getMediaType.mockResolvedValueOnce(mediaType);
    expect(await library.getFileUri(assetId)).toBe("file:///DCIM/original");
  });
});

describe("the system picker", () => {
  const launchPicker = jest.mocked(launchImageLibraryAsync);
  const pickedAsset = { uri: "file:///cache/ImagePicker/1.mov", width: 1080, height: 1920 };

  test("gives nothing when it is cancelled", async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null });
    expect(await library.pickFiles("video", 3)).toEqual([]);
  });

  test("gives a video's milliseconds and no capture time", async () => {
    launchPicker.mockResolvedValue({
      canceled: false,
      assets: [{ ...pickedAsset, duration: 8200, exif: null }],
    });
    expect(await library.pickFiles("video", 1)).toEqual([
      { ...pickedAsset, mediaType: "video", capturedAtMs: null, durationMs: 8200 },
    ]);
  });

  test.each([
    [{ DateTimeOriginal: "2027:01:03 07:10:00", OffsetTimeOriginal: "+09:00" }, Date.UTC(2027, 0, 2, 22, 10)],
    [{ DateTimeOriginal: "2027:01:03 07:10:00" }, new Date(2027, 0, 3, 7, 10).getTime()],
    [{ DateTimeOriginal: "0000:00:00 00:00:00" }, null],
  ])("reads the capture time of %j", async (exif, capturedAtMs) => {
    launchPicker.mockResolvedValue({ canceled: false, assets: [{ ...pickedAsset, duration: null, exif }] });
    expect(await library.pickFiles("photo", 1)).toMatchObject([{ capturedAtMs }]);
  });
});

test.each([
  [true, "saved", 1],
  [false, "denied", 0],
])("saving with add-only access granted=%s gives %s", async (granted, expectedOutcome, createdCount) => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted } as PermissionResponse);
  expect(await library.saveFile("file:///reel.mp4", "video/mp4")).toBe(expectedOutcome);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, ["photo", "video"]);
  expect(Asset.create).toHaveBeenCalledTimes(createdCount);
});
