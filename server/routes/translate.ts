import type { FastifyInstance } from "fastify";
import type { Dependencies } from "../dependencies";
import { translateWithGrounding, translateWithModel } from "../translation";
import { createClientSignal } from "./client-signal";
import { parseRequest, translateBodySchema, translateQuerySchema } from "./request-schemas";

export function registerTranslateRoute(app: FastifyInstance, dependencies: Dependencies): void {
  app.post("/translate", async (request, reply) => {
    const body = parseRequest(translateBodySchema, request.body);
    const { grounding } = parseRequest(translateQuerySchema, request.query);
    const translateText = grounding === "on" ? translateWithGrounding : translateWithModel;
    return { output: await translateText(dependencies, body, createClientSignal(reply)) };
  });
}
