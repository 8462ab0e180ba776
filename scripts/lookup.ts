import { searchDictionary } from "@/lib/catalog/search";
import { openNodeDictionary } from "@/server/open-dictionary";
import { buildContentIfStale } from "./content/build";
import { runScript } from "./run-script";

const HEADWORDS_PER_QUERY = 5;

runScript(async () => {
  const queries = process.argv.slice(2);
  if (queries.length === 0) throw new Error("Usage: npm run -s lookup -- QUERY...");
  await buildContentIfStale();
  const database = await openNodeDictionary();
  for (const query of queries) {
    const { hits } = await searchDictionary(database, query);
    const headwords = new Set(hits.map((hit) => hit.entry.headword));
    console.log([...headwords].slice(0, HEADWORDS_PER_QUERY).join("\t"));
  }
});
