#!/bin/sh
# Xcode build phase: fails a release build unless API_URL uses https.
env_file="${ENVFILE:-.env}"
cd "$SRCROOT/.." || exit 1

if [ "$CONFIGURATION" = Release ] &&
  ! grep -Eqs "^(export +)?API_URL *= *[\"']?https://" "$env_file"; then
  echo "error: API_URL in $env_file must start with https:// for a release build" >&2
  exit 1
fi
