import Bugsnag, { type Event } from '@bugsnag/react-native';

import type { CrashReporter } from './types';

const CIRCLE_SECTION = 'circle';

/** Bugsnag's types omit `toJSON`, the only method that lists an event's metadata sections. */
type SerializableEvent = Event & { toJSON: () => { metaData: object } };

/** Keeps the error class, the stack, the app and device versions, and the circle id. */
function redactEvent(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage = '';
    // A thrown plain object supplies its `name` property as the class.
    error.errorClass = /^\w+Error$/.test(error.errorClass) ? error.errorClass : 'Error';
    // The stack parser reads a message line such as "at 10:30 she fell" as a frame.
    error.stacktrace = error.stacktrace.filter((frame) => /\.(js)?bundle$/.test(frame.file));
  }
  Object.keys((event as SerializableEvent).toJSON().metaData)
    .filter((section) => section !== CIRCLE_SECTION)
    .forEach((section) => event.clearMetadata(section));
  event.breadcrumbs = [];
  event.context = undefined;
  event.device.id = undefined;
  event.setUser();
}

export function startNativeCrashReporter(): CrashReporter {
  try {
    Bugsnag.start({ onError: redactEvent, logger: null });
  } catch {
    // `start` throws unless the native client is running, and a build without a key starts none.
    return { setCircleId: () => {}, reportError: () => {} };
  }
  return {
    setCircleId: (circleId) =>
      circleId
        ? Bugsnag.addMetadata(CIRCLE_SECTION, 'id', circleId)
        : Bugsnag.clearMetadata(CIRCLE_SECTION),
    reportError: (error) => Bugsnag.notify(error),
  };
}
