#!/bin/bash
# Lets Debug builds reach Metro and the development server over HTTP. Other builds allow HTTPS only.
set -euo pipefail

if [[ "$CONFIGURATION" == Debug ]]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
