#!/bin/sh
# An Xcode build phase. It fails a release build that has no server address.
if [ "$CONFIGURATION" != Debug ] &&
  ! grep -Eq "^SERVER_URL *= *[\"']?https://[^[:space:]\"']" "$SRCROOT/../phone.env"; then
  echo "error: SERVER_URL in phone.env must be an https URL for a release build" >&2
  exit 1
fi
