import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { dedupeBy } from "@/lib/collections";
import { PROJECT_ROOT } from "../paths";

type PackageManifest = { name: string; license?: string; author?: string | { name: string } };
type PackageLicense = { name: string; license: string; paragraphs: string[] };

export const LICENSES_PATH = path.join(PROJECT_ROOT, "assets/licenses.json");

const PACKAGE_DIRECTORY = /^\/.*node_modules\/(?:@[^/]+\/)?[^/]+/;
const LICENSE_FILE = /^(?:licen[cs]e|copying)/i;

async function readLicenseText(
  directory: string,
  { license, author }: PackageManifest,
): Promise<string> {
  // license-ripper would download the text of a package that ships none.
  if (!readdirSync(directory).some((name) => LICENSE_FILE.test(name))) {
    return `By ${(typeof author === "string" ? author : author?.name) ?? "its authors"}, under the ${license} licence.`;
  }
  const { ripOne } = await import("license-ripper");
  return (await ripOne(directory))?.licenses.map(({ text }) => text).join("\n\n") ?? "";
}

async function readPackageLicense(directory: string): Promise<PackageLicense> {
  const manifest = JSON.parse(
    readFileSync(path.join(directory, "package.json"), "utf8"),
  ) as PackageManifest;
  const paragraphs = (await readLicenseText(directory, manifest)).trim().split(/\n\s*\n/);
  return {
    name: manifest.name,
    license: manifest.license ?? "",
    paragraphs: paragraphs.map((paragraph) => paragraph.replace(/\s+/g, " ").trim()),
  };
}

/** Returns the licences screen's data for the packages in `sources`. Paragraphs are stored once. */
export async function buildLicensesJson(sources: string[]): Promise<string> {
  const directories = new Set(
    sources.flatMap((source) => PACKAGE_DIRECTORY.exec(source)?.[0] ?? []),
  );
  const licenses = await Promise.all(
    [...directories]
      .sort()
      .map((directory) => readPackageLicense(path.join(PROJECT_ROOT, directory))),
  );
  const paragraphs = [...new Set(licenses.flatMap((license) => license.paragraphs))];
  const packages = dedupeBy(licenses, ({ name }) => name).map(({ name, license, ...text }) => ({
    name,
    license,
    paragraphIndexes: text.paragraphs.map((paragraph) => paragraphs.indexOf(paragraph)),
  }));
  return `${JSON.stringify({ paragraphs, packages })}\n`;
}
