#!/bin/sh
# An Xcode build phase. react-native-config would silently use .env in place of a missing .env.production.
set -eu

if [ "$CONFIGURATION" = Release ] &&
  ! grep -Eqs "^API_BASE_URL=[\"']?https://[^\"']" "$SRCROOT/../.env.production"; then
  echo "error: API_BASE_URL is not an HTTPS address; set it in .env.production" >&2
  exit 1
fi
