export interface TextRequest {
  instructions: string;
  prompt: string;
}

/** The operating system's on-device language model. */
export interface LanguageModel {
  isAvailable(): boolean;
  /** Rejects if the model refuses the request or does not support its language. */
  generateText(request: TextRequest): Promise<string>;
}
