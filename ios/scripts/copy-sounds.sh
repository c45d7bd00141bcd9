#!/bin/bash
# Copies every sound that is present to the bundle's root, where iOS looks for notification sounds.
set -euo pipefail
shopt -s nullglob

bundle_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"

# An incremental build must not keep a recording that has been removed from the sources.
rm -f "$bundle_directory"/*.caf
for sound_path in "$SRCROOT"/../assets/sounds/{bundled,prepared}/ios/*.caf; do
  cp "$sound_path" "$bundle_directory"
done
