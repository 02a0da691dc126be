import * as Sentry from '@sentry/react-native';

const EMAIL_ADDRESS_PATTERN = /[^\s@]+@[^\s@]+/g;
const QUERY_STRING_PATTERN = /\?\S+=\S*/g;

function redactText(text: string | undefined): string | undefined {
  return text?.replace(QUERY_STRING_PATTERN, '').replace(EMAIL_ADDRESS_PATTERN, '[address]');
}

/** Removes the fields of `event` that can identify a user or hold their input. */
function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const {user, request, breadcrumbs, extra, message, exception, ...otherFields} = event;
  return {
    ...otherFields,
    message: redactText(message),
    exception: {
      values: exception?.values?.map(error => ({...error, value: redactText(error.value)})),
    },
  };
}

export function startCrashReporting(dsn: string): void {
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    // Native crashes bypass beforeSend, so the sources of request URLs are disabled.
    maxBreadcrumbs: 0,
    enableCaptureFailedRequests: false,
    beforeSend: redactEvent,
  });
}

/** Does nothing unless startCrashReporting has been called. */
export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
