/** Confirms every request unless a test overrides `requestConfirmation`. */
export function createFakeDialogs() {
  return {
    showAlert: jest.fn(),
    requestConfirmation: jest.fn(async () => true),
    showToast: jest.fn(),
  };
}
