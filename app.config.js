const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withGradleProperties,
} = require("expo/config-plugins");

const { version } = require("./package.json");
const { ios: permissionTexts } = require("./src/i18n/native/en.json");

const APPLICATION_ID = "app.bellnote";
const BRAND_COLOR = "#2563EB";

// Shared-note links are https addresses on the API server.
const apiUrl = URL.parse(process.env.EXPO_PUBLIC_API_URL ?? "");
const linkHosts = apiUrl?.protocol === "https:" ? [apiUrl.hostname] : [];

// AsyncStorage holds the offline notes and the write queue, and Android's default limit is 6 MB.
function withAsyncStorageLimit(config) {
  const key = "AsyncStorage_db_size_in_MB";
  return withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter((property) => property.key !== key);
    gradleConfig.modResults = [...otherProperties, { type: "property", key, value: "200" }];
    return gradleConfig;
  });
}

// expo-notifications adds the remote push entitlement, but all notifications here are local.
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults["aps-environment"];
    return entitlementsConfig;
  });
}

// From Android 11, Sentry reports ANRs natively, bypassing beforeSend, and has no JavaScript option.
function withoutSentryAnrReports(config) {
  const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
  return withAndroidManifest(config, (manifestConfig) => {
    const application = getMainApplicationOrThrow(manifestConfig.modResults);
    addMetaDataItemToMainApplication(application, "io.sentry.anr.enable", "false");
    return manifestConfig;
  });
}

module.exports = {
  name: "Bellnote",
  slug: "bellnote",
  scheme: "bellnote",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { en: "./src/i18n/native/en.json", ko: "./src/i18n/native/ko.json" },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.BELLNOTE_APPLE_TEAM_ID,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
    intentFilters: linkHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: [{ scheme: "https", host, pathPrefix: "/shared/" }],
    })),
  },
  plugins: [
    withAsyncStorageLimit,
    withoutPushEntitlement,
    withoutSentryAnrReports,
    "expo-router",
    "@react-native-community/datetimepicker",
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 120, backgroundColor: BRAND_COLOR },
    ],
    ["expo-localization", { supportedLocales: ["ko", "en"] }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: BRAND_COLOR }],
    [
      "expo-camera",
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ["react-native-device-activity", { appGroup: `group.${APPLICATION_ID}` }],
  ],
};
