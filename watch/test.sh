#!/usr/bin/env bash
# Checks the syntax of all Swift and Kotlin, then compiles and tests their SDK-free logic.
set -euo pipefail
cd "$(dirname "$0")/.."

# The default is where Debian installs libgoogle-gson-java and junit4.
libraries="${WEARABLES_CLASSPATH:-/usr/share/java/gson.jar:/usr/share/java/junit4.jar:/usr/share/java/hamcrest.jar}"
output_directory=.cache/wearables

for program in swift swiftc kotlin kotlinc ktlint; do
  if ! command -v "$program" >/dev/null; then
    echo "$program is not on PATH. docs/widgets-and-watches.md lists the prerequisites." >&2
    exit 1
  fi
done

echo 'Swift syntax'
find watch widgets -name '*.swift' -not -path '*/.build/*' -exec swiftc -parse -parse-as-library {} +

echo 'Swift logic'
swift test --disable-swift-testing --package-path watch --scratch-path "$output_directory/swift"

echo 'Kotlin syntax and style'
ktlint --editorconfig=watch/.editorconfig 'watch/**/*.kt' 'widgets/**/*.kt' '!**/build/**'

echo 'Kotlin logic'
kotlinc -Werror -classpath "$libraries" -d "$output_directory/kotlin.jar" \
  watch/wear/src/main/java/shiftplanner/wear/core \
  watch/bridge/android/src/main/java/shiftplanner/bridge/core \
  widgets/images/android/src/main/java/shiftplanner/images/core \
  watch/test/kotlin
kotlin -classpath "$libraries:$output_directory/kotlin.jar" \
  org.junit.runner.JUnitCore ScenarioTest SnapshotTest CommandInboxTest ImageRequestTest
