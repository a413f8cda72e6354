import { useImperativeHandle, useEffect } from "react";
import { View } from "react-native";

import { createTestFocusLock, createTestNotifications } from "./focusAdapters";

export const TEST_PHOTO = {
  uri: "file:///cache/photo.jpg",
  name: "photo.jpg",
  mimeType: "image/jpeg",
  width: 3000,
  height: 4000,
};

function Viewfinder({ ref, onReady }) {
  useImperativeHandle(ref, () => ({ takePicture: async () => TEST_PHOTO }));
  useEffect(() => onReady(), [onReady]);
  return null;
}

function createTokenStorage() {
  let storedToken = null;
  return {
    readToken: async () => storedToken,
    writeToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

function createClock(now) {
  const listeners = new Set();
  let offsetMs = now ? now - Date.now() : 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setNow(date) {
      offsetMs = date - Date.now();
      listeners.forEach((listener) => listener());
    },
  };
}

function createConstantSource(value) {
  return {
    subscribe(listener) {
      listener(value);
      return () => {};
    },
  };
}

/** In-memory adapters. Their functions are Jest mocks, for `mockResolvedValue` and assertions. */
export function createTestAdapters({ now, isOnline = true, isScreenReaderEnabled = false } = {}) {
  return {
    camera: { Viewfinder, usePermission: jest.fn(() => [{ granted: true }, jest.fn()]) },
    clock: createClock(now),
    crashReports: { reportError: jest.fn() },
    dateTimePicker: {
      Picker: ({ label, onChange }) => <View aria-label={label} onChange={onChange} />,
    },
    documentPicker: { pickDocuments: jest.fn(async () => []) },
    files: {
      storeFile: jest.fn(async ({ uri, ...file }) => ({
        ...file,
        storedName: `stored-${file.name}`,
      })),
      deleteStoredFile: jest.fn(),
      createFormPart: jest.fn(async (file) => file.name),
      shareApiFile: jest.fn(),
      shareContent: jest.fn(),
      deleteTemporaryFiles: jest.fn(),
    },
    focusLock: createTestFocusLock(),
    images: {
      downscaleImage: jest.fn(async (image) => image),
      ApiImage: ({ path, ...props }) => <View accessible role="img" testID={path} {...props} />,
      clearCache: jest.fn(),
    },
    network: createConstantSource(isOnline),
    notifications: createTestNotifications(),
    photoLibrary: { pickImages: jest.fn(async () => []) },
    printer: { printHtml: jest.fn() },
    push: { register: jest.fn(() => jest.fn()), onMessage: jest.fn(() => jest.fn()) },
    screenReader: createConstantSource(isScreenReaderEnabled),
    shareSheet: { shareText: jest.fn() },
    tokenStorage: createTokenStorage(),
  };
}
