import { showSnackbar } from './snackbar';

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
    showSnackbar({ text: failureText, isError: true });
  });
}
