import * as Sentry from "@sentry/react-native";

function keepStackTrace({ type, stacktrace, mechanism }) {
  return {
    type,
    stacktrace,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  };
}

/**
 * Keeps only the listed fields of a Sentry event. Messages, breadcrumbs, request data and the user
 * are left out, since any of them can quote notes, chats, allergies, addresses or tokens.
 */
function removePrivateData(event) {
  const { event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } =
    event;
  return {
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
    exception: event.exception && { values: event.exception.values.map(keepStackTrace) },
  };
}

/** Reports crashes to Sentry when `dsn` is set. */
export function createCrashReports(dsn) {
  if (!dsn) {
    return { reportError: (error) => console.error(error) };
  }
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    // Native events do not pass through beforeSend, so they could not be filtered.
    enableNativeCrashHandling: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableNdk: false,
    beforeSend: removePrivateData,
  });
  return { reportError: (error) => Sentry.captureException(error) };
}
