#!/bin/bash
# An Xcode build phase, run through React Native's with-environment.sh, which sets NODE_BINARY.
set -euo pipefail

"$NODE_BINARY" "$SRCROOT/../scripts/printBuildSettings.js" "$CONFIGURATION" \
  > "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/BuildSettings.json"

# Only Metro and a development server need cleartext traffic.
if [[ "$CONFIGURATION" == Release ]]; then
  /usr/libexec/PlistBuddy -c 'Set :NSAppTransportSecurity:NSAllowsLocalNetworking false' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
