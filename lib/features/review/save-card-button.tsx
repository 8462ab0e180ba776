import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, RoundButton } from "@/lib/components/button";
import { showToast } from "@/lib/components/toast";
import { layout } from "@/lib/theme/layout";
import { addCards, type CardSource, findCard, removeCard } from "./cards";

export function SaveCardButton({
  source,
  isIconOnly,
}: {
  source: CardSource;
  isIconOnly?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const card = useValue(() => findCard(source));

  // A reviewed card is removed only in Review, which can undo it, so a stray tap loses no history.
  function toggleCard(): void {
    if (!card) addCards([source]);
    else if (card.reps === 0) removeCard(source);
    else showToast(t("review.alreadyReviewed"));
  }

  const props = {
    icon: card ? "saved" : "unsaved",
    label: t(card ? "review.saved" : "review.save"),
    onPress: toggleCard,
  } as const;
  return isIconOnly ? (
    <RoundButton variant="plain" {...props} />
  ) : (
    <Button variant={card ? "tinted" : "primary"} style={layout.grow} {...props} />
  );
}
