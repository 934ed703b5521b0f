// A real, tiny file system: a tmpfs in a private mount namespace, which needs Linux and no privileges.
import { once } from "node:events";
import { execa } from "execa";

const UNSHARE_ARGUMENTS = ["--user", "--map-root-user", "--mount", "sh", "-c"];
const MOUNT_COMMAND = 'mount -t tmpfs -o size=4m tmpfs "$0"';

export async function canMountSmallDisk(mountPoint: string): Promise<boolean> {
  const { failed } = await execa("unshare", [...UNSHARE_ARGUMENTS, MOUNT_COMMAND, mountPoint], {
    reject: false,
  });
  return !failed;
}

/** The mount lasts as long as the process that holds its namespace, and is reached through that process. */
export async function mountSmallDisk(mountPoint: string) {
  const holder = execa("unshare", [
    ...UNSHARE_ARGUMENTS,
    `${MOUNT_COMMAND} && echo mounted && cat`,
    mountPoint,
  ]);
  await Promise.race([once(holder.stdout, "data"), holder]);
  return {
    directory: `/proc/${holder.pid}/root${mountPoint}`,
    async unmount() {
      holder.stdin.end();
      await holder;
    },
  };
}
