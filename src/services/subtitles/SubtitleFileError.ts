export const SUBTITLE_USER_MESSAGES = {
  unsupported_type: 'Choose an SRT or VTT subtitle file.',
  too_large: 'Subtitle files must be 2 MB or smaller.',
  unreadable: 'Subtitle file could not be read.',
};

/** A subtitle file that the app rejects. userMessage names the cause in the user's words. */
export class SubtitleFileError extends Error {
  readonly userMessage: string;

  constructor(reason: keyof typeof SUBTITLE_USER_MESSAGES, message: string) {
    super(message);
    this.name = 'SubtitleFileError';
    this.userMessage = SUBTITLE_USER_MESSAGES[reason];
  }
}
