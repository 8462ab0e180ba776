import type { ReactElement } from "react";
import { Card } from "@/lib/components/card";
import { AppText, Heading } from "@/lib/components/text";

export function TextSection({ title, body }: { title: string; body: string }): ReactElement {
  return (
    <Card>
      <Heading color="accent">{title}</Heading>
      <AppText selectable>{body}</AppText>
    </Card>
  );
}
