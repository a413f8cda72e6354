if (!process.env.EXPO_PUBLIC_API_URL && !__DEV__) {
  throw new Error("EXPO_PUBLIC_API_URL must be set when a release bundle is built");
}

export const API_URL = (process.env.EXPO_PUBLIC_API_URL || "http://127.0.0.1:8000").replace(
  /\/$/,
  "",
);
