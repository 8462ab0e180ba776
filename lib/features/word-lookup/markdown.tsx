import type { MarkedToken, Token, Tokens } from "marked";
import { Fragment, memo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Heading, InlineText } from "@/lib/components/text";
import { usePalette } from "@/lib/contexts/palette";
import { countKhmerLetters, countLatinLetters } from "@/lib/language/khmer";
import { layout } from "@/lib/theme/layout";
import { RADIUS } from "@/lib/theme/metrics";
import { TappableWords } from "./french-text";
import { tokenizeMarkdown } from "./markdown-tokens";

/** In Khmer text every Latin-script word is French. In English text only emphasized ones are. */
type TokensProps = { tokens: Token[]; isLatinFrench: boolean };

const KHMER_RUN = /([\u1780-\u17FF]+)/;
const MIN_KHMER_TO_LATIN_RATIO = 0.2;

function renderText(text: string, isLatinFrench: boolean): ReactNode {
  if (!isLatinFrench) return text;
  return text
    .split(KHMER_RUN)
    .map((run, index) =>
      countLatinLetters(run) > 0 ? <TappableWords key={index} text={run} /> : run,
    );
}

/** Links, images and HTML are rendered as their text, never followed or interpreted. */
function renderInlineToken(token: MarkedToken, isLatinFrench: boolean): ReactNode {
  if (token.type === "br") return "\n";
  if (token.type === "strong" || token.type === "em") {
    return (
      <InlineText font={token.type === "strong" ? "bold" : "italic"}>
        <InlineTokens tokens={token.tokens} isLatinFrench />
      </InlineText>
    );
  }
  if ("tokens" in token && token.tokens)
    return <InlineTokens tokens={token.tokens} isLatinFrench={isLatinFrench} />;
  return renderText("text" in token ? token.text : token.raw, isLatinFrench);
}

function InlineTokens({ tokens, isLatinFrench }: TokensProps): ReactNode {
  return tokens.map((token, index) => (
    <Fragment key={index}>{renderInlineToken(token as MarkedToken, isLatinFrench)}</Fragment>
  ));
}

function Table({
  table,
  isLatinFrench,
}: {
  table: Tokens.Table;
  isLatinFrench: boolean;
}): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.table, { borderColor: palette.border }]}>
      {[table.header, ...table.rows].map((cells, rowIndex) => (
        <View
          key={rowIndex}
          style={[
            styles.row,
            rowIndex === 0
              ? { backgroundColor: palette.accentTint }
              : [styles.bodyRow, { borderColor: palette.border }],
          ]}
        >
          {cells.map((cell, cellIndex) => (
            <AppText key={cellIndex} size="small" maxFontSizeMultiplier={1.3} style={styles.cell}>
              <InlineTokens tokens={cell.tokens} isLatinFrench={isLatinFrench} />
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

function renderBlockToken(token: MarkedToken, isLatinFrench: boolean): ReactNode {
  switch (token.type) {
    case "space":
    case "hr":
      return null;
    case "heading":
      return (
        <Heading color="accent" style={styles.heading}>
          {renderInlineToken(token, isLatinFrench)}
        </Heading>
      );
    case "table":
      return <Table table={token} isLatinFrench={isLatinFrench} />;
    case "blockquote":
      return <BlockTokens tokens={token.tokens} isLatinFrench={isLatinFrench} />;
    case "list":
      return token.items.map((item, index) => (
        <View key={index} style={styles.listItem}>
          <AppText color="accent">
            {token.ordered ? `${Number(token.start) + index}.` : "•"}
          </AppText>
          <View style={layout.shrink}>
            <BlockTokens tokens={item.tokens} isLatinFrench={isLatinFrench} />
          </View>
        </View>
      ));
    default:
      return <AppText>{renderInlineToken(token, isLatinFrench)}</AppText>;
  }
}

function BlockTokens({ tokens, isLatinFrench }: TokensProps): ReactNode {
  return tokens.map((token, index) => (
    <Fragment key={index}>{renderBlockToken(token as MarkedToken, isLatinFrench)}</Fragment>
  ));
}

/** Renders a lesson's explanation or a tutor answer, with tappable French words. */
export const Markdown = memo(function Markdown({ source }: { source: string }): ReactElement {
  const isLatinFrench =
    countKhmerLetters(source) > countLatinLetters(source) * MIN_KHMER_TO_LATIN_RATIO;
  return (
    <View style={layout.stack}>
      <BlockTokens tokens={tokenizeMarkdown(source)} isLatinFrench={isLatinFrench} />
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { marginTop: 8 },
  listItem: { flexDirection: "row", gap: 8 },
  table: { borderWidth: 1, borderRadius: RADIUS.card, overflow: "hidden" },
  row: { flexDirection: "row" },
  bodyRow: { borderTopWidth: StyleSheet.hairlineWidth },
  cell: { flex: 1, padding: 6 },
});
