import { z } from "zod";
import {
  DIRECTIONS,
  MAX_ANSWER_LENGTH,
  MAX_CONTEXT_LENGTH,
  MAX_CONTEXT_MESSAGES,
  MAX_QUESTION_LENGTH,
  MAX_TRANSLATION_LENGTH,
  SPOKEN_LANGUAGES,
  TUTOR_LANGUAGES,
} from "@/lib/backend/protocol";
import { normalizeKhmerClusters } from "@/lib/language/khmer";
import { countCodePoints } from "@/lib/language/text";
import { ApiError } from "../api-error";

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine((text) => countCodePoints(text) <= maxLength, {
      error: `exceeds ${maxLength} characters`,
      abort: true,
    })
    .overwrite((text) => normalizeKhmerClusters(text).normalize("NFC").trim());
}

export const translateBodySchema = z.object({
  direction: z.enum(DIRECTIONS),
  text: createTextSchema(MAX_TRANSLATION_LENGTH).min(1, "is empty"),
});

export const translateQuerySchema = z.object({ grounding: z.enum(["on", "off"]).default("on") });

const messageSchema = z.discriminatedUnion("role", [
  z.object({
    role: z.literal("user"),
    text: createTextSchema(MAX_QUESTION_LENGTH).min(1, "is empty"),
  }),
  z.object({ role: z.literal("assistant"), text: createTextSchema(MAX_ANSWER_LENGTH) }),
]);

export const tutorBodySchema = z.object({
  lang: z.enum(TUTOR_LANGUAGES),
  messages: z
    .array(messageSchema)
    .max(MAX_CONTEXT_MESSAGES)
    .refine(
      (messages) => messages.at(-1)?.role === "user",
      'must end with a message of role "user"',
    ),
  context: createTextSchema(MAX_CONTEXT_LENGTH).optional(),
});

export const transcribeFormSchema = z.object({
  lang: z.enum(SPOKEN_LANGUAGES),
  audio: z
    .instanceof(File, { error: "expected a file" })
    .refine((file) => file.size > 0, "is empty"),
});

export function parseRequest<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new ApiError(400, "invalid_request", `${path.join(".") || "body"}: ${message}`);
}
