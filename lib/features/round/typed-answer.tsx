import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, type TextInput } from "react-native";
import { RoundButton } from "@/lib/components/button";
import { FieldPill, TextField, VERBATIM_INPUT_PROPS } from "@/lib/components/text-field";
import { isBlank } from "@/lib/language/text";
import { layout } from "@/lib/theme/layout";
import { OptionCard } from "./option-card";
import type { AnswerProps, TypedQuestion } from "./question";

const ACCENTED_LETTERS = [..."éèêàçùôîâûëïœ'"];

/** The docked answer box, with keys for the letters that a non-French keyboard lacks. */
export function TypedAnswer({
  question,
  onRespond,
}: Omit<AnswerProps<TypedQuestion>, "response">): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState("");
  const selection = useRef({ start: 0, end: 0 });
  // The selection is controlled only just after an insertion; always controlling it breaks typing.
  const [forcedCaret, setForcedCaret] = useState<number | null>(null);
  const isDigits = question.kind === "digits";

  function insertLetter(letter: string): void {
    const { start, end } = selection.current;
    const head = text.slice(0, start) + letter;
    setText(head + text.slice(end));
    setForcedCaret(head.length);
    selection.current = { start: head.length, end: head.length };
    inputRef.current?.focus();
  }

  function submitText(): void {
    if (!isBlank(text)) onRespond(text);
  }

  return (
    <>
      {!isDigits && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          style={styles.keyRow}
          contentContainerStyle={styles.keys}
        >
          {ACCENTED_LETTERS.map((letter) => (
            <OptionCard
              key={letter}
              text={letter}
              onPress={() => insertLetter(letter)}
              style={styles.key}
            />
          ))}
        </ScrollView>
      )}
      <FieldPill>
        <TextField
          {...VERBATIM_INPUT_PROPS}
          ref={inputRef}
          autoFocus
          label={t("round.answerInput")}
          value={text}
          inputMode={isDigits ? "decimal" : "text"}
          enterKeyHint="done"
          selection={forcedCaret === null ? undefined : { start: forcedCaret, end: forcedCaret }}
          onSelectionChange={({ nativeEvent }) => {
            selection.current = nativeEvent.selection;
            setForcedCaret(null);
          }}
          onChangeText={setText}
          onSubmitEditing={submitText}
          style={layout.fill}
        />
        <RoundButton
          variant="primary"
          icon="confirm"
          label={t("round.check")}
          disabled={isBlank(text)}
          onPress={submitText}
        />
      </FieldPill>
    </>
  );
}

const styles = StyleSheet.create({
  // The row runs to the screen edge, so that a partly visible key shows that it scrolls.
  keyRow: { marginHorizontal: -16 },
  keys: { gap: 4, paddingHorizontal: 16 },
  key: { minWidth: 44, minHeight: 44, paddingVertical: 0 },
});
