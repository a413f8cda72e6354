import { API_URL } from "./environment";

/** A JSON client for arranging and checking server state. It throws on any error status. */
export function createApi(request, token) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};

  async function sendRequest(method, path, data, options) {
    const response = await request.fetch(API_URL + path, {
      method,
      headers,
      data,
      failOnStatusCode: true,
      ...options,
    });
    const body = await response.text();
    return body ? JSON.parse(body) : null;
  }

  return {
    get: (path) => sendRequest("GET", path),
    post: (path, data, options) => sendRequest("POST", path, data, options),
    put: (path, data) => sendRequest("PUT", path, data),
    patch: (path, data) => sendRequest("PATCH", path, data),
    delete: (path) => sendRequest("DELETE", path),
  };
}
