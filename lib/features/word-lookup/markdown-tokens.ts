import { Marked, type Token, type TokenizerExtension } from "marked";

// CommonMark ignores ** between punctuation and a letter, which is common without word spaces.
const unspacedBold: TokenizerExtension = {
  name: "unspacedBold",
  level: "inline",
  tokenizer(source) {
    const match = /^\*\*([^*\n]+)\*\*/.exec(source);
    if (!match) return undefined;
    return {
      type: "strong",
      raw: match[0],
      text: match[1],
      tokens: this.lexer.inlineTokens(match[1]),
    };
  },
};

const parser = new Marked({ extensions: [unspacedBold] });

export function tokenizeMarkdown(source: string): Token[] {
  return parser.lexer(source);
}
