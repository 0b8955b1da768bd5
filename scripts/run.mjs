import { spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));

/** Runs a command in the project, and ends this process with its status if it fails. */
export function run(command) {
  const env = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...process.env };
  const { status } = spawnSync(command, { cwd: ROOT, env, shell: true, stdio: "inherit" });
  if (status !== 0) process.exit(status ?? 1);
}
