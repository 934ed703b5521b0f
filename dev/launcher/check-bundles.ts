// Exports the iOS and Android bundles, and fails if a module from dev/ or a test directory is in them.
import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { z } from "zod";
import { runInMobileProject } from "./expo-cli";

const PLATFORMS = ["ios", "android"];
const FORBIDDEN_SOURCE_PATTERN = /(^|\/)(dev|test|bench|server)\//;
const REQUIRED_SOURCE = "src/App.tsx";

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

async function checkBundle(outputDirectory: string, platform: string): Promise<void> {
  const filePaths = await readdir(outputDirectory, { recursive: true });
  const mapPath = filePaths.find((filePath) => filePath.includes(platform) && filePath.endsWith(".map"));
  if (mapPath === undefined) throw new Error(`The export has no source map for platform=${platform}`);

  const { sources } = sourceMapSchema.parse(
    JSON.parse(await readFile(path.join(outputDirectory, mapPath), "utf8")),
  );
  const ownSources = sources.filter((source) => !/node_modules\/(?!@kilosnap\/)/.test(source));
  if (!ownSources.some((source) => source.endsWith(REQUIRED_SOURCE))) {
    throw new Error(`The ${platform} source map does not list ${REQUIRED_SOURCE}`);
  }
  const forbiddenSources = ownSources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(", ")}`);
  console.log(`${platform}: ${ownSources.length} project modules, none from dev/ or test/`);
}

const outputDirectory = await mkdtemp(path.join(tmpdir(), "kilosnap-bundles-"));
try {
  const platformFlags = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  // The Hermes compiler has no Linux build for Arm.
  const bytecodeFlags = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
  await runInMobileProject({
    env: { EXPO_PUBLIC_API_URL: "https://api.example.com" },
  })`expo export ${platformFlags} ${bytecodeFlags} --source-maps --output-dir ${outputDirectory}`;
  for (const platform of PLATFORMS) await checkBundle(outputDirectory, platform);
} finally {
  await rm(outputDirectory, { recursive: true, force: true });
}
