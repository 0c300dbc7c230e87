#!/bin/sh
# An Xcode build phase. Adds the version of package.json to the built Info.plist,
# and allows HTTP to local addresses in debug builds only.
set -eu

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
version=$(plutil -extract version raw -o - "$SRCROOT/../package.json")

plutil -replace CFBundleShortVersionString -string "$version" "$info_plist"
plutil -replace CFBundleVersion -string "$version" "$info_plist"

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$info_plist"
fi
