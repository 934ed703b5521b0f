// `MediaLibrary` on expo-media-library and expo-image-picker.
import { launchImageLibraryAsync } from "expo-image-picker";
import {
  addListener,
  Asset,
  AssetField,
  getPermissionsAsync,
  MediaType,
  presentPermissionsPicker,
  Query,
  requestPermissionsAsync,
} from "expo-media-library";
import type { MediaLibrary } from "../../src/services/adapters/library.types";
import { mapPermission } from "../permission.mapper";
import { mapLibraryAsset, mapPickedFile } from "./library.mapper";
import { exportVideo } from "./video-export";

const ACCESSED_TYPES: ("photo" | "video")[] = ["photo", "video"];
const IOS_ASSET_PREFIX = "ph://";

export const library: MediaLibrary = {
  getPermission: async () => mapPermission(await getPermissionsAsync(false, ACCESSED_TYPES)),
  requestPermission: async () => mapPermission(await requestPermissionsAsync(false, ACCESSED_TYPES)),

  async listAssets({ mediaType, window, order, offset, limit }) {
    const query = new Query()
      .eq(AssetField.MEDIA_TYPE, mediaType === "photo" ? MediaType.IMAGE : MediaType.VIDEO)
      .orderBy({ key: AssetField.CREATION_TIME, ascending: order === "oldest-first" })
      .offset(offset)
      .limit(limit);
    if (window) {
      // The native bounds are integers.
      query.gte(AssetField.CREATION_TIME, Math.ceil(window.fromMs));
      query.lte(AssetField.CREATION_TIME, Math.floor(window.toMs));
    }
    return (await query.exeForMetadata()).map((metadata) => mapLibraryAsset(metadata, mediaType));
  },

  async getFileUri(assetId) {
    const asset = new Asset(assetId);
    const isIosVideo =
      assetId.startsWith(IOS_ASSET_PREFIX) && (await asset.getMediaType()) === MediaType.VIDEO;
    return isIosVideo ? exportVideo(asset) : asset.getUri();
  },

  async pickFiles(mediaType, limit) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: mediaType === "photo" ? "images" : "videos",
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
      exif: true,
      shouldDownloadFromNetwork: true,
    });
    // Android's older file picker ignores `selectionLimit`.
    return (assets ?? []).slice(0, limit).map((asset) => mapPickedFile(asset, mediaType));
  },

  async saveFile(uri) {
    const { granted } = await requestPermissionsAsync(true, ACCESSED_TYPES);
    if (!granted) return "denied";
    await Asset.create(uri);
    return "saved";
  },

  manageSelection: () => presentPermissionsPicker(ACCESSED_TYPES),

  subscribe(listener) {
    const subscription = addListener(listener);
    return () => subscription.remove();
  },
};
