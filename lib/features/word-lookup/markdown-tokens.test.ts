import { tokenizeMarkdown } from "./markdown-tokens";

test("bold that ends in punctuation may be followed directly by Khmer", () => {
  expect(tokenizeMarkdown("**Bonjour !**មានន័យថា")[0]).toMatchObject({
    tokens: [
      { type: "strong", text: "Bonjour !" },
      { type: "text", text: "មានន័យថា" },
    ],
  });
});
