import { showSnackbar } from './snackbar';

/** An error whose `message` is written for the user, and replaces `failureText`. */
export class UserFacingError extends Error {}

/**
 * Runs a synchronous or asynchronous `action` and shows `failureText` if it throws or rejects.
 * Every press handler runs through it, so no failed write goes unreported.
 */
export function runUserAction(
  action: () => unknown,
  failureText = 'That didn’t work. Check that your phone has free space, then try again.',
): void {
  new Promise((resolve) => resolve(action())).catch((error: unknown) => {
    console.error(error);
    showSnackbar({
      text: error instanceof UserFacingError ? error.message : failureText,
      isError: true,
    });
  });
}
