import path from "node:path";

export const PROJECT_ROOT = path.resolve(__dirname, "..");
export const LEXICON_DIRECTORY = path.join(PROJECT_ROOT, "content/lexicon");
export const COURSE_DIRECTORY = path.join(PROJECT_ROOT, "content/course");
export const GENERATED_DIRECTORY = path.join(PROJECT_ROOT, "generated");
