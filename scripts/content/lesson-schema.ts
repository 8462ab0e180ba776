import { z } from "zod";
import { LESSON_KINDS, LEVELS } from "@/lib/catalog/lesson";
import { removeInvisibleCharacters } from "@/lib/language/text";

function areDistinct(values: unknown[]): boolean {
  return new Set(values).size === values.length;
}

const text = z
  .string()
  .overwrite((value) =>
    removeInvisibleCharacters(value).normalize("NFC").replaceAll("’", "'").trim(),
  )
  .min(1);
const id = z.number().int().positive();
const pronunciations = z.record(z.string(), text).optional();
const speaker = z.strictObject({ name: text, km: text });

const phrase = z.strictObject({
  id,
  speaker: z.enum(["a", "b"]).optional(),
  fr: text,
  km: text,
  say: pronunciations,
});

const questionFields = { id, prompt: text, text: text.optional(), answer: text, why: text };
const wrongOptions = z.array(text).length(3);
const distinctPronunciations = z
  .array(text)
  .length(4)
  .refine((values) => areDistinct(values.map((ipa) => ipa.replace(/[\s‿.]/g, ""))), {
    error: "expected four different pronunciations",
  });

const question = z
  .discriminatedUnion("type", [
    z.strictObject({ ...questionFields, type: z.literal("choice"), wrong: wrongOptions }),
    z.strictObject({
      ...questionFields,
      type: z.literal("typed"),
      accepted: z.array(text).default([]),
    }),
    z.strictObject({
      ...questionFields,
      type: z.literal("listen"),
      wrong: wrongOptions,
      ipa: distinctPronunciations,
      say: pronunciations,
    }),
  ])
  .refine((item) => item.type === "typed" || areDistinct([item.answer, ...item.wrong]), {
    path: ["wrong"],
    error: "expected options that differ from each other and from answer",
  });

export const lessonFileSchema = z
  .strictObject({
    id: z.string().regex(/^[cgnp]\d\d$/),
    kind: z.enum(LESSON_KINDS),
    level: z.enum(LEVELS),
    title: z.strictObject({ km: text, en: text, fr: text }),
    speakers: z.strictObject({ a: speaker, b: speaker }).optional(),
    body: text,
    phrases: z.array(phrase).min(1),
    keywords: z.array(phrase).default([]),
    questions: z.array(question).default([]),
  })
  .refine((lesson) => areDistinct([...lesson.phrases, ...lesson.keywords].map((item) => item.id)), {
    path: ["phrases"],
    error: "expected unique ids across phrases and keywords",
  })
  .refine((lesson) => areDistinct(lesson.questions.map((item) => item.id)), {
    path: ["questions"],
    error: "expected unique ids",
  })
  .refine((lesson) => (lesson.kind === "conversation") === (lesson.questions.length === 0), {
    path: ["questions"],
    error: "expected questions in every kind of lesson except conversation",
  })
  .refine((lesson) => lesson.kind !== "conversation" || lesson.speakers !== undefined, {
    path: ["speakers"],
    error: "required in a conversation",
  });

export type LessonFile = z.output<typeof lessonFileSchema>;
