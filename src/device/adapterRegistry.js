let registeredAdapters = null;

export function setAdapters(adapters) {
  registeredAdapters = adapters;
}

/** For stores and services, which cannot call `useAdapters`. */
export function getAdapters() {
  return registeredAdapters;
}
