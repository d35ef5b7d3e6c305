const MESSAGES = {
  network: 'İnternet bağlantısı yok',
  timeout: 'Sunucu yanıt vermedi. Yeniden deneyin.',
  fault: 'Sunucuda bir sorun var. Birazdan yeniden deneyin.',
};

/** The outcome is unknown: a command may or may not have taken effect. Try again under the same `clientId`. */
export class NoAnswerError extends Error {
  override readonly name = 'NoAnswerError';
  readonly reason: keyof typeof MESSAGES;

  constructor(reason: keyof typeof MESSAGES, message = MESSAGES[reason]) {
    super(message);
    this.reason = reason;
  }
}
