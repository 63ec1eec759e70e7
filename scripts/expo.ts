import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

export const ROOT_PROJECT = path.resolve(__dirname, "..");
export const DEV_PROJECT = path.join(ROOT_PROJECT, "dev");

/** NativeWind resolves paths from the working directory, so Expo runs inside `projectDirectory`. */
export function spawnExpo(
  projectDirectory: string,
  expoArguments: string[],
  environment: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_NO_TELEMETRY: "1", ...environment },
    stdio: "inherit",
  });
}

/** Exports `platforms` and returns the output directory, `dist/<outputName>` in the project. */
export async function exportProject(
  projectDirectory: string,
  outputName: string,
  platforms: string[],
  extraArguments: string[] = [],
): Promise<string> {
  const outputDirectory = path.join(projectDirectory, "dist", outputName);
  const platformArguments = platforms.flatMap((platform) => ["--platform", platform]);
  const expoArguments = [
    "export",
    ...platformArguments,
    "--output-dir",
    outputDirectory,
    ...extraArguments,
  ];
  const [exitCode] = await once(spawnExpo(projectDirectory, expoArguments), "exit");
  if (exitCode !== 0)
    throw new Error(`expo ${expoArguments.join(" ")} exited with code ${exitCode}`);
  return outputDirectory;
}
