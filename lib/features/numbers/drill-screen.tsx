import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/lib/components/button";
import { SpeedButton } from "@/lib/components/playback-controls";
import { RadioChips, RadioList } from "@/lib/components/radio-group";
import { Screen, ScrollContent } from "@/lib/components/screen";
import { Heading } from "@/lib/components/text";
import { layout } from "@/lib/theme/layout";
import { Round } from "../round/round";
import {
  createDrillQuestions,
  DRILL_MODES,
  DRILL_TOPICS,
  type DrillOptions,
} from "./drill-questions";

export function DrillScreen(): ReactElement {
  const { t } = useTranslation();
  const [options, setOptions] = useState<DrillOptions>({ topic: "mixed", mode: "mixed" });
  const [hasStarted, setHasStarted] = useState(false);

  if (hasStarted) {
    return (
      <Screen title={t("drill.title")} actions={<SpeedButton />}>
        <Round createQuestions={() => createDrillQuestions(options, Math.random, t)} />
      </Screen>
    );
  }
  return (
    <Screen title={t("drill.title")}>
      <ScrollContent>
        <View style={layout.stack}>
          <Heading>{t("drill.topic")}</Heading>
          <RadioChips
            label={t("drill.topic")}
            values={DRILL_TOPICS}
            selectedValue={options.topic}
            formatValue={(topic) => t(`drill.topics.${topic}`)}
            onSelect={(topic) => setOptions({ ...options, topic })}
          />
        </View>
        <View style={layout.stack}>
          <Heading>{t("drill.mode")}</Heading>
          <RadioList
            label={t("drill.mode")}
            values={DRILL_MODES}
            selectedValue={options.mode}
            formatValue={(mode) => t(`drill.modes.${mode}`)}
            onSelect={(mode) => setOptions({ ...options, mode })}
          />
        </View>
      </ScrollContent>
      <View style={layout.footer}>
        <Button label={t("common.start")} onPress={() => setHasStarted(true)} />
      </View>
    </Screen>
  );
}
