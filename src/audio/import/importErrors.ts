import { UserFacingError } from '@/jobs/UserFacingError';

export function createEmptyFileError(message: string): UserFacingError {
  return new UserFacingError(message, 'This file is empty. It contains no audio.');
}

export function createUnreadableFileError(message: string, cause?: unknown): UserFacingError {
  const userMessage = 'This file can’t be read. It’s damaged or not a supported audio format.';
  return new UserFacingError(message, userMessage, { cause });
}
