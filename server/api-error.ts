/** An error whose `code` and `message` hold no learner text, so they may be sent and logged. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export class InvalidOutputError extends ApiError {
  constructor(defect: string) {
    super(502, "invalid_model_output", `The model output was rejected: ${defect}`);
  }
}
