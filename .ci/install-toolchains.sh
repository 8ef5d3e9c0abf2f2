#!/usr/bin/env bash
# Installs the open-source Swift and Kotlin toolchains that `npm run test:wearables` needs, and
# prints the directory to add to PATH. Needs root. A toolchain that an earlier run completed is reused.
set -euo pipefail

cache_directory="${XDG_CACHE_HOME:-$HOME/.cache}/shift-planner/toolchains"
swift_root="$cache_directory/swift"
kotlin_prefix="$cache_directory/kotlin"
bin_directory="$cache_directory/bin"

install_debian_packages() {
  dpkg --status "$@" >/dev/null 2>&1 && return
  apt-get update
  DEBIAN_FRONTEND=noninteractive apt-get install -y --no-install-recommends "$@"
}

# Debian packages Swift from trixie on, so it is installed in a trixie root file system.
install_swift() {
  rm -rf --one-file-system "$swift_root"
  install_debian_packages debootstrap
  unshare --mount debootstrap --variant=minbase trixie "$swift_root"
  DEBIAN_FRONTEND=noninteractive unshare --mount --pid --fork --mount-proc="$swift_root/proc" \
    env --unset=TMPDIR chroot "$swift_root" apt-get install -y --no-install-recommends \
    swiftlang swiftlang-dev libc6-dev libstdc++-14-dev
  chroot "$swift_root" apt-get clean
  touch "$swift_root/.installed"
}

install_kotlin() {
  rm -rf "$kotlin_prefix"
  micromamba create -y -p "$kotlin_prefix" -c conda-forge kotlin ktlint
  touch "$kotlin_prefix/.installed"
}

# The launcher exposes only the working directory, at the same path, in a private mount namespace.
# It clears the environment, because the host's PATH and TMPDIR name directories outside the chroot.
write_swift_launcher() {
  cat >"$bin_directory/$1" <<LAUNCHER
#!/usr/bin/env bash
exec unshare --mount --pid --fork --mount-proc="$swift_root/proc" bash -c '
  mount --bind --mkdir "\$PWD" "\$0\$PWD" &&
    exec chroot "\$0" /usr/bin/env --ignore-environment --chdir="\$PWD" PATH=/usr/bin HOME=/root "\$@"
' "$swift_root" $1 "\$@"
LAUNCHER
  chmod +x "$bin_directory/$1"
}

write_kotlin_launcher() {
  cat >"$bin_directory/$1" <<LAUNCHER
#!/usr/bin/env bash
exec micromamba run -p "$kotlin_prefix" $1 "\$@"
LAUNCHER
  chmod +x "$bin_directory/$1"
}

mkdir -p "$bin_directory"
install_debian_packages libgoogle-gson-java junit4 >&2
[[ -e "$kotlin_prefix/.installed" ]] || install_kotlin >&2
[[ -e "$swift_root/.installed" ]] || install_swift >&2
for program in swift swiftc; do write_swift_launcher "$program"; done
for program in kotlin kotlinc ktlint; do write_kotlin_launcher "$program"; done
echo "$bin_directory"
